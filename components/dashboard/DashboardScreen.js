import LinksPlaceholder from '@/components/family/LinksPlaceholder';
import Screen from '@/components/frame/Screen';
import Page from '@/components/ui/layout/Page';
import Section from '@/components/ui/layout/Section';
import { useJoinedVisit } from '@/hooks/family/useFollowing';
import { useChosenLink, useLinks } from '@/hooks/family/useLinks';
import CodeForm from './CodeForm';
import JoinBanner from './JoinBanner';
import OtherLiveVisits from './OtherLiveVisits';
import PendingRequest from './PendingRequest';
import StudentOverview from './StudentOverview';
import StudentSwitcher from './StudentSwitcher';

export default function DashboardScreen() {
  const { isLoaded, pending } = useLinks();
  const link = useChosenLink();
  const joined = useJoinedVisit();
  const notices = (
    <>
      {joined && <JoinBanner visit={joined} />}
      <OtherLiveVisits shown={link} />
      {pending.map((request) => (
        <PendingRequest key={request.id} link={request} />
      ))}
    </>
  );

  if (link) {
    return (
      <Screen name="Dashboard" title={<StudentSwitcher link={link} />} isTab>
        <StudentOverview key={link.id} link={link}>
          {notices}
        </StudentOverview>
      </Screen>
    );
  }
  return (
    <Screen title="Dashboard" isTab>
      <Page key={pending.length}>
        {notices}
        {isLoaded ? (
          <Section
            title={
              pending.length > 0 ? 'Link another student' : 'Link a student'
            }
          >
            <CodeForm />
          </Section>
        ) : (
          <LinksPlaceholder />
        )}
      </Page>
    </Screen>
  );
}

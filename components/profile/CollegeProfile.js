import NotFoundScreen from '@/components/navigation/NotFoundScreen';
import Screen from '@/components/navigation/Screen';
import LoadingState from '@/components/ui/LoadingState';
import Page from '@/components/ui/Page';
import { useCollege, useCollegeDetails } from '@/hooks/useCollege';
import PersonalOverview from './PersonalOverview';
import ProfileHeader from './ProfileHeader';

export default function CollegeProfile({ collegeId }) {
  const summary = useCollege(collegeId);
  const details = useCollegeDetails(collegeId);
  const college = details.college ?? summary;
  if (details.status === 'missing')
    return <NotFoundScreen title="This college isn’t in the catalog" />;
  return (
    <Screen title="">
      {college ? (
        <>
          <ProfileHeader college={college} />
          <Page>
            <PersonalOverview college={college} />
          </Page>
        </>
      ) : (
        <LoadingState label="Loading the college" />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import Screen from '@/components/frame/Screen';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import Page from '@/components/ui/layout/Page';
import { byStart, findPlannedVisit, hasBegun } from '@/core/visits/states';
import { offerUpgrade } from '@/stores/premium/upgrade';

/** Stands in for a profile past the day's limit, and still leads to a visit there. */
export default function ProfileLimitScreen({ collegeId, visits }) {
  const visit =
    findPlannedVisit(visits, collegeId) ??
    visits.filter(hasBegun).sort(byStart).at(-1);

  return (
    <Screen title="Daily limit">
      <Page>
        <EmptyState
          icon="lock-clock"
          title="That’s all of today’s free profiles"
          message="The ones you opened today still open, and so do your list, visits and ranking."
        >
          <Button onPress={() => offerUpgrade('profileView')}>
            See Premium
          </Button>
          {visit && (
            <Button
              mode="outlined"
              onPress={() => router.push(`/visit/${visit.id}`)}
            >
              Open the visit to this college
            </Button>
          )}
        </EmptyState>
      </Page>
    </Screen>
  );
}

import { router } from 'expo-router';
import { startVisit } from '@/stores/actions/visits';

export const openVisit = (visitId) => router.navigate(`/visit/${visitId}`);

/** Starts a visit, or returns to the one running there, and shows it. */
export async function openLiveVisit(collegeId, planId) {
  const visitId = await startVisit(collegeId, planId);
  if (visitId) openVisit(visitId);
}

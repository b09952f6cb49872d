// Sends what is waiting after the phone has been put away.
import {
  onBackgroundTurn,
  wantBackgroundTurns,
} from '@/lib/device/backgroundTurns';
import { openLastAccount } from './launch';
import { useRecords, workspace } from './records';
import { whenChanged } from './whenChanged';

const isAnyWaiting = () =>
  useRecords.getState().items.some(({ status }) => status === 'pending');

onBackgroundTurn(async () => {
  await openLastAccount();
  await workspace()?.sync();
  await wantBackgroundTurns(isAnyWaiting());
});

/** Asks for turns only while something waits. The request outlives this job, and the app. */
export const askForUploadTurns = () =>
  whenChanged([useRecords], isAnyWaiting, wantBackgroundTurns);

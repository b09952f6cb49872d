// Everything that runs beside the screens, in the order that it starts. A job is
// a function that returns the way to stop it.
import { router } from 'expo-router';
import { showOnLockScreen } from '@/lib/device/presence/liveActivity';
import { Notifier } from '@/lib/device/presence/Notifier';
import { watchGroupKeys } from '@/lib/device/screen/groupKeys';
import { useAccount } from '@/stores/account/account';
import { watchLeftCopies } from '@/stores/account/leftCopies';
import { watchRevocations } from '@/stores/account/revocations';
import { watchServerConfig } from '@/stores/account/serverConfig';
import { resumePhotos } from '@/stores/actions/photos';
import { askForUploadTurns } from '@/stores/backgroundUploads';
import { watchCatalogue } from '@/stores/catalogue';
import {
  announceLinks,
  expireJoinedVisit,
  followChosenStudent,
} from '@/stores/family/following';
import { watchLiveUpdates } from '@/stores/family/liveUpdates';
import { watchPremium } from '@/stores/premium/premiumStatus';
import { mirrorLiveVisit } from '@/stores/presence/lockScreen';
import { clearCampuses, mirrorCampuses } from '@/stores/presence/nearby';
import { watchSync } from '@/stores/records';
import { clearMessages } from '@/stores/ui/messages';
import { watchMotionSetting } from '@/stores/ui/motion';
import { stopAll, whenChanged } from '@/stores/whenChanged';

const startVisitsFromNotifications = () =>
  Notifier.onOpen(({ collegeId }) => router.push(`/start/${collegeId}`));

/** It ends by itself when the account is closed. */
function finishSavingPhotos() {
  resumePhotos();
  return () => {};
}

const FOR_ANY_USER = [
  watchSync,
  askForUploadTurns,
  finishSavingPhotos,
  watchCatalogue,
  watchPremium,
  watchLiveUpdates,
  watchLeftCopies,
];
const FOR_A_ROLE = {
  student: [mirrorCampuses, mirrorLiveVisit, startVisitsFromNotifications],
  parent: [followChosenStudent, announceLinks, expireJoinedVisit],
};

const start = (jobs) => stopAll(jobs.map((job) => job()));

let stopUsersJobs;

function stopJobs() {
  stopUsersJobs?.();
  stopUsersJobs = undefined;
}

/** Call it with the signed-in screens mounted, since a job may open one. */
export function startSignedIn() {
  const { role } = useAccount.getState().user;
  stopUsersJobs = start([...FOR_ANY_USER, ...FOR_A_ROLE[role]]);
  return stopJobs;
}

/** Also takes down what the system holds for us, which outlives the app. */
function stopSignedIn() {
  stopJobs();
  clearMessages();
  clearCampuses();
  showOnLockScreen(null);
}

const stopOnSignOut = () =>
  whenChanged(
    [useAccount],
    () => Boolean(useAccount.getState().user),
    (isSignedIn) => isSignedIn || stopSignedIn()
  );

/** What runs whoever is signed in. Call it once the account is known. */
export const startDeviceWork = () =>
  start([
    stopOnSignOut,
    watchServerConfig,
    watchRevocations,
    watchMotionSetting,
    watchGroupKeys,
  ]);

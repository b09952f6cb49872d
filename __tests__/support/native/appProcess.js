// Starts and ends the app's JavaScript on a stand-in phone that keeps its disk and system.
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { indexRecords } from '@/core/records';
import { disk } from './disk';
import { resetSystem } from './system';

const STUDENT = { id: 'student', role: 'student' };

let root;

export function newPhone() {
  resetSystem();
  root = mkdtempSync(join(disk.root, 'phone-'));
}

/** Every stand-in answers at once, so one turn of the event loop finishes all work. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export const setClock = (localTime) =>
  jest.spyOn(Date, 'now').mockReturnValue(new Date(localTime).getTime());

/** Forgets all that was in memory. Modules must be required again after this. */
export function restartApp() {
  jest.resetModules();
  require('./disk').disk.root = root;
}

/** Fills the stores as a launch would, and returns ways to change them. */
export async function openAccount({ user = STUDENT, colleges, records }) {
  const { useAccount } = require('@/stores/account/account');
  const { useRecords } = require('@/stores/records');
  await require('@/stores/preferences').loadPreferences();
  require('@/stores/catalogue').useCatalogue.setState({
    status: 'ready',
    byId: Object.fromEntries(colleges.map((college) => [college.id, college])),
  });

  function setRecords(byType) {
    useRecords.setState({ records: { ...indexRecords(), ...byType } });
    return settle();
  }
  function setUser(next) {
    useAccount.setState({ user: next });
    return settle();
  }
  await Promise.all([setRecords(records), setUser(user)]);
  return { setRecords, setUser };
}

const NEED_A_SERVER = {
  '@/stores/account/revocations': ['watchRevocations'],
  '@/stores/account/serverConfig': ['watchServerConfig'],
  '@/stores/catalogue': ['watchCatalogue'],
  '@/stores/family/following': [
    'followChosenStudent',
    'announceLinks',
    'expireJoinedVisit',
  ],
  '@/stores/family/liveUpdates': ['watchLiveUpdates'],
  '@/stores/premium/premiumStatus': ['watchPremium'],
  '@/stores/records': ['watchSync'],
};

/** Runs the app's background work, but for the jobs that talk to a server. */
export function startWorkOnDevice() {
  jest.doMock('expo-router', () => ({}));
  for (const [path, jobs] of Object.entries(NEED_A_SERVER)) {
    for (const job of jobs)
      jest.spyOn(require(path), job).mockReturnValue(() => {});
  }
  const work = require('@/components/shell/backgroundWork');
  work.startDeviceWork();
  if (require('@/stores/account/account').useAccount.getState().user)
    work.startSignedIn();
}

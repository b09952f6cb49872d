import { serveForTests } from '../support/native/liveServer';
import { loadInNode } from '../support/native/node';
import {
  launchApp,
  openTab,
  press,
  see,
  setTextSize,
} from '../support/native/phoneApp';
import { compare, lookAtPhoto, NOTE, signIn, signOut } from './commonSteps';
import { followLinkFromSheet, joinVisitFromPocket } from './parentSteps';
import {
  launchFromOutside,
  rank,
  research,
  saveContact,
  sortList,
  visitAndReflect,
} from './studentSteps';

jest.mock('react-native-maps', () => require('../support/native/maps'));
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));
// renderRouter puts this in Reanimated's place.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// The build that Metro takes. Jest's choice has lost some of its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);

const { linkFamily } = loadInNode('../family.js');
const { addRatedVisit } = loadInNode('../ratedVisits.js');
const { addPhoto } = loadInNode('../visits.js');

// With an empty cache, Jest compiles the whole app on the way.
jest.setTimeout(600_000);

const server = serveForTests();

async function newFamily() {
  const student = await server.signUp();
  const parent = await server.signUp('parent');
  await linkFamily(parent, student);
  const pastVisit = await addRatedVisit(student, 'sample-02', { academics: 3 });
  await addPhoto(student, pastVisit);
  return { student, parent, pastVisit };
}

test.each([1, 2])(
  'a student, then a parent, go through every screen with text at size %i',
  async (fontScale) => {
    const { student, parent, pastVisit } = await newFamily();
    const complaints = jest.spyOn(console, 'error').mockClear();
    setTextSize(fontScale);
    launchApp();
    // A phone remembers that someone has signed in on it.
    if (
      !require('@/stores/preferences').usePreferences.getState().hasSignedIn
    ) {
      await press('I already have an account');
    }
    await signIn(student);
    await research();
    await sortList();
    await saveContact();
    await visitAndReflect();
    await lookAtPhoto(pastVisit);
    await rank();
    await compare();
    await openTab('Family');
    await see('Test parent');
    await launchFromOutside();
    await signOut();

    await signIn(parent);
    await compare();
    // Only the server can have told this account of the student's note.
    await see(new RegExp(NOTE));
    await openTab('Dashboard');
    await see('Recent visits');
    await lookAtPhoto(pastVisit);
    await followLinkFromSheet();
    await joinVisitFromPocket(student);
    await signOut();
    expect(complaints).not.toHaveBeenCalled();
  }
);

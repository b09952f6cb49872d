// Runs with or without a screen, so all that it knows is in the device's database.
import { AppState } from 'react-native';
import { ON_DEVICE } from '@/constants/StoredKeys';
import {
  campusAt,
  chooseFences,
  hasLeft,
  MAX_FENCES,
  promptText,
  shouldPrompt,
} from '@/core/nearby';
import { dayOf } from '@/core/timeZones';
import { listenToFences, setFences } from '@/lib/device/presence/geofences';
import {
  currentPosition,
  hasBackgroundLocationPermission,
} from '@/lib/device/presence/location';
import { Notifier } from '@/lib/device/presence/Notifier';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { inTurns } from '@/lib/inTurns';

const collection = ON_DEVICE.nearby;
const NOTHING = {
  campuses: [],
  notifies: false,
  prompted: {},
  /** `{id, day}` of an arrival that there was no way to show. */
  unseen: null,
  fenced: '',
  fencedAround: null,
};

// Systems deliver events in bursts, and two at once must not both prompt.
const inTurn = inTurns();
let screen = null;

/** Runs `work` on the stored state, in its turn. A failure costs only this feature. */
const withState = (work) =>
  inTurn(async () => {
    const database = await deviceDatabase();
    const state = { ...NOTHING, ...(await database.readAll(collection)) };
    async function save(fields) {
      Object.assign(state, fields);
      await database.commit(
        Object.entries(fields).map(([key, value]) => ({
          collection,
          key,
          value,
        }))
      );
    }
    await work(state, save);
  }).catch(console.warn);

async function prompt(campus, state, save) {
  const today = dayOf(Date.now());
  if (!campus || !shouldPrompt(campus, state.prompted, today)) return;
  const notifies = state.notifies && (await Notifier.hasPermission());
  // Only a notification shows from the background, and only the screen in front.
  const isSeen = AppState.currentState === 'background' ? notifies : screen;
  if (!isSeen) return save({ unseen: { id: campus.id, day: today } });

  await save({
    prompted: { ...state.prompted, [campus.id]: today },
    unseen: null,
  });
  screen?.onArrive(campus);
  if (notifies) {
    await Notifier.schedule(promptText(campus), 'Tap to start the timer.', {
      collegeId: campus.id,
    });
  }
}

const campusById = (state, collegeId) =>
  state.campuses.find(({ id }) => id === collegeId);

/** Shows today's unseen prompt, unless the device is known to have left since. */
async function promptUnseen(state, save, position) {
  const campus = campusById(state, state.unseen?.id);
  if (!campus) return;
  const isDue =
    state.unseen.day === dayOf(Date.now()) &&
    !(position && hasLeft(campus, position));
  await (isDue ? prompt(campus, state, save) : save({ unseen: null }));
}

/** Setting fences makes the system report each one, so they are set only on a change, or `anew`. */
async function refence(state, save, { position = state.fencedAround, anew }) {
  const campuses = (await hasBackgroundLocationPermission())
    ? state.campuses
    : [];
  const fences = chooseFences(campuses, position);
  const followsTravel = campuses.length > MAX_FENCES;
  const fenced = JSON.stringify([
    followsTravel,
    fences.map(({ id, lat, lon }) => [id, lat, lon]),
  ]);
  if (fenced === state.fenced && !anew) return;
  await setFences(fences, { followsTravel });
  await save({ fenced, fencedAround: followsTravel ? position : null });
}

const onMove = (position) =>
  withState(async (state, save) => {
    const campus = campusAt(state.campuses, position);
    screen?.onMove(position);
    await prompt(campus, state, save);
    await refence(state, save, { position });
  });

const onEnter = (collegeId) =>
  withState((state, save) => prompt(campusById(state, collegeId), state, save));

const onExit = (collegeId) =>
  withState(async (state, save) => {
    screen?.onLeave(collegeId);
    if (state.unseen?.id === collegeId) await save({ unseen: null });
  });

export const listenForArrivals = () =>
  listenToFences({ onEnter, onExit, onMove });

/** `listeners` has `onArrive(campus)`, `onLeave(collegeId)` and `onMove(position)`. Null detaches. */
export function attachScreen(listeners) {
  screen = listeners;
}

let hasSetFences = false;

/** Watches these campuses from now on, and checks where the device is. None stops it. */
export async function watchCampuses(campuses, { notifies }) {
  await withState((state, save) => save({ campuses, notifies }));
  // Outside the turn, since a fix can take seconds and an arrival must not wait.
  const position = campuses.length > 0 && (await currentPosition());
  if (position) await onMove(position);
  await withState(async (state, save) => {
    await promptUnseen(state, save, position);
    // Android drops fences when location is switched off, so each launch sets them.
    await refence(state, save, { anew: !hasSetFences });
    hasSetFences = true;
  });
}

/** Stops watching, and erases where the account has been. */
export const forgetCampuses = () =>
  withState(async (state, save) => {
    await save(NOTHING);
    await setFences([], { followsTravel: false });
    await Notifier.dismissAll();
  });

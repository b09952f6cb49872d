import { stateOfZip } from '../zips/zipStates.js';
import { firstTold } from './aboutMe.js';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/**
 * The fields to send for what was `told`, or null if nothing changes. A new ZIP code
 * fills in an empty home state, and a team goes with its sport.
 */
export function aboutMeEdit(saved, told, onDevice) {
  const before = firstTold([saved]);
  const after = { ...before, ...told };
  if (after.zip && after.zip !== before.zip && !onDevice?.homeState)
    after.homeState ??= stateOfZip(after.zip);
  if (!after.sport) after.team = null;
  const changed = Object.entries(after).filter(
    ([field, value]) => !isSame(value, before[field])
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

/** What stays only on the device once `told` is saved, or undefined. */
export function stillOnlyHere(onDevice, told) {
  const rest = Object.entries(onDevice).filter(
    ([field, value]) => value !== null && !(field in told)
  );
  return rest.length > 0 ? Object.fromEntries(rest) : undefined;
}

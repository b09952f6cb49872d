import { KEPT } from '@/constants/StoredKeys';
import {
  afterRun,
  canRun,
  hasResult,
  MOST_COMPARED,
  NO_COMPARISON,
  withCollege,
  withoutCollege,
} from '@/core/compare/slots';
import { requestAllowance } from '@/stores/premium/allowance';
import { keep, useRecords } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';

export const selectComparison = ({ kept }) =>
  kept[KEPT.comparison] ?? NO_COMPARISON;
const current = () => selectComparison(useRecords.getState());

/** `action` goes on the toast: `{label, onPress}`. */
export const reportFull = (action) =>
  showToast(
    `Remove one first. Compare holds ${MOST_COMPARED} colleges.`,
    action
  );

/** Whether the college is now in a slot. It is not, if all were taken. */
export function addToComparison(collegeId) {
  const next = withCollege(current(), collegeId);
  if (next) keep(KEPT.comparison, next);
  return next !== null;
}

export const removeFromComparison = (collegeId) =>
  keep(KEPT.comparison, withoutCollege(current(), collegeId));

/** A press of Compare, which is one of the day's free runs. A double tap is one press. */
export function runComparison() {
  const comparison = current();
  if (!canRun(comparison) || hasResult(comparison)) return;
  if (requestAllowance('comparison'))
    keep(KEPT.comparison, afterRun(comparison));
}

/** Fills the slots with these colleges and compares them. Returns whether the result is there to see. */
export function compareThese(collegeIds) {
  const wanted = { ...current(), collegeIds };
  const isAllowed = hasResult(wanted) || requestAllowance('comparison');
  if (isAllowed) keep(KEPT.comparison, afterRun(wanted));
  return isAllowed;
}

import {
  afterRun,
  canRun,
  hasResult,
  MOST_COMPARED,
  NO_COMPARISON,
  withCollege,
  withoutCollege,
} from '@/core/compare/slots';
import { requestAllowance } from './allowance';
import { showToast } from './messages';
import { keep, useRecords } from './records';

const KEY = 'comparison';

export const selectComparison = ({ kept }) => kept[KEY] ?? NO_COMPARISON;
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
  if (next) keep(KEY, next);
  return next !== null;
}

export const removeFromComparison = (collegeId) =>
  keep(KEY, withoutCollege(current(), collegeId));

/** A press of Compare, which is one of the day's free runs. A double tap is one press. */
export function runComparison() {
  const comparison = current();
  if (!canRun(comparison) || hasResult(comparison)) return;
  if (requestAllowance('comparison')) keep(KEY, afterRun(comparison));
}

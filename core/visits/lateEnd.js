// When a visit that was left running ended. Its `entries` come oldest first.
import { HOUR_MS, MINUTE_MS, USUAL_VISIT_MS } from './times.js';

const OVERLONG_AFTER_MS = 12 * HOUR_MS;
const LONGEST_PAUSE_MS = 6 * HOUR_MS;
const WRAP_UP_MS = 15 * MINUTE_MS;

export const isOverlong = (visit, nowMs) =>
  visit.state === 'live' &&
  nowMs - Date.parse(visit.startedAt) > OVERLONG_AFTER_MS;

/** An overnight guest who says "still here" is left alone for as long again. */
export const mayAskAgain = (putOffAtMs, nowMs) =>
  nowMs - putOffAtMs > OVERLONG_AFTER_MS;

function endAfter(lastMs, visit, nowMs) {
  const start = Date.parse(visit.startedAt);
  const end = lastMs > start ? lastMs + WRAP_UP_MS : start + USUAL_VISIT_MS;
  return new Date(Math.max(start, Math.min(end, nowMs))).toISOString();
}

const timeOf = ({ createdAt }) => Date.parse(createdAt);
const isStudents = ({ authorRole }) => authorRole !== 'parent';

/**
 * The end to suggest: soon after the last entry, leaving out afterthoughts that
 * follow a long pause. A student who wrote in an overlong visit had answered
 * "I'm still on campus", so that entry is no afterthought.
 */
export function likelyEnd(visit, entries, nowMs) {
  const start = Date.parse(visit.startedAt);
  const last = entries.reduce((soFar, entry) => {
    const time = timeOf(entry);
    const counts =
      time - soFar <= LONGEST_PAUSE_MS ||
      (isStudents(entry) && time - start > OVERLONG_AFTER_MS);
    return counts ? Math.max(soFar, time) : soFar;
  }, start);
  return endAfter(last, visit, nowMs);
}

/** The end to give where nobody is asked, which is before none of the student's entries. */
export function unaskedEnd(visit, entries, nowMs) {
  const last = entries.filter(isStudents).at(-1);
  const likely = likelyEnd(visit, entries, nowMs);
  return last?.createdAt > likely
    ? endAfter(timeOf(last), visit, nowMs)
    : likely;
}

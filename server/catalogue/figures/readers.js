// Ways to combine readers: functions from one college's rows to a value.
import { compact } from '../memory.js';

/** A reader for a whole object, from an object of readers. */
export function group(readers) {
  const entries = Object.entries(readers);
  const blank = compact(
    Object.fromEntries(entries.map(([key]) => [key, null]))
  );
  return (rows) => {
    const values = { ...blank };
    for (const [key, read] of entries) values[key] = read(rows);
    return values;
  };
}

/** `compute` on the readers' values; null if any of them is missing. */
export const derived = (readers, compute) => (rows) => {
  const values = readers.map((read) => read(rows));
  return values.includes(null) ? null : (compute(...values) ?? null);
};

export const firstOf =
  (...readers) =>
  (rows) =>
    readers.map((read) => read(rows)).find((value) => value !== null) ?? null;

/** One of two readers, by a test of the college's rows. */
export const either = (test, ifSo, ifNot) => (rows) =>
  (test(rows) ? ifSo : ifNot)(rows);

export const nothing = () => null;

/** Whether the Scorecard release is known to have a later year of `group` than `source`. */
export const isScorecardNewer =
  (group, source) =>
  ({ release, years }) =>
    years[source.id] !== null && release.years[group] > years[source.id];

export const coded = (read, labels) => derived([read], (code) => labels[code]);

/** 1 is yes; Scorecard writes no as 0, and IPEDS as 0 or 2. */
export const yesNo = (read) => derived([read], (code) => code === 1);

const isYes = (read) => (rows) => read(rows) === 1;

/** `read`, but null where it gives `value`. */
export const except = (read, value) =>
  derived([read], (found) => (found === value ? null : found));

/** `read`, but null where nothing in the object that it gives is reported. */
export const ifReported = (read) =>
  derived([read], (object) =>
    Object.values(object).some((value) => value !== null) ? object : null
  );

/** `[{[keyName]: key, [valueName]: value}]` for each reader that has a value. */
export const listOf = (keyName, valueName, readers) => (rows) =>
  Object.entries(readers)
    .map(([key, read]) => ({ [keyName]: key, [valueName]: read(rows) }))
    .filter((item) => item[valueName] !== null);

/** The shares above zero, largest first. */
export const sharesOf = (keyName, readers) =>
  derived([listOf(keyName, 'share', readers)], (items) =>
    items.filter(({ share }) => share > 0).sort((a, b) => b.share - a.share)
  );

/** The labels whose column says yes. */
export function labelsWhere(source, columnByLabel) {
  const tests = Object.entries(columnByLabel).map(([label, column]) => [
    label,
    isYes(source.number(column)),
  ]);
  return (rows) =>
    tests.filter(([, test]) => test(rows)).map(([label]) => label);
}

import { cityAndState } from './search/rowFigures.js';

/** Gives `townOf(college)`: " (Santa Fe, NM)" if another of these shares its name, or else ''. */
export function townsAmong(colleges) {
  const counts = new Map();
  for (const { name } of colleges)
    counts.set(name, (counts.get(name) ?? 0) + 1);
  return (college) =>
    counts.get(college.name) > 1 && college.city
      ? ` (${cityAndState(college)})`
      : '';
}

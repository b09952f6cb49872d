import { milesFrom } from '../geo.js';
import { countOf } from '../words.js';
import { readZip } from '../zips/zips.js';

// A filter or a sort asks about one home thousands of times in a row.
let latest = { zip: null, home: null };

/** `{zip, lat, lon}`, or null with no ZIP code told. */
export function homeOf({ zip }) {
  if (!zip) return null;
  if (latest.zip !== zip) {
    const found = readZip(zip);
    latest = { zip, home: found.error ? null : found };
  }
  return latest.home;
}

/** Whole miles in a straight line, as they are shown, or null where either end is unknown. */
export function milesFromHome(college, aboutMe) {
  const miles = milesFrom(homeOf(aboutMe), college);
  return miles === null ? null : Math.round(miles);
}

export const milesInWords = (miles) =>
  miles < 1 ? 'Under a mile' : countOf(miles, 'mile');

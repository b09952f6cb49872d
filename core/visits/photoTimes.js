import { z } from 'zod';
import { instantOf } from '../timeZones.js';
import { isAroundVisit } from './times.js';

const clockReading = z.iso.datetime({ local: true });
const OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/**
 * When a photo was taken, from its EXIF tags, if that was during the visit or
 * around it. A camera that names no offset is taken to be on the campus's clock.
 */
export function takenOnVisit(exif, visit, zone, nowMs) {
  const { DateTimeOriginal: stamp, OffsetTimeOriginal: offset } = exif ?? {};
  const reading = String(stamp).replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  if (!clockReading.safeParse(reading).success) return undefined;
  const taken = OFFSET.test(offset)
    ? new Date(reading + offset).toISOString()
    : instantOf(reading.slice(0, 10), reading.slice(11, 19), zone);
  return Date.parse(taken) <= nowMs && isAroundVisit(taken, visit)
    ? taken
    : undefined;
}

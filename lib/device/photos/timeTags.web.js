import { parse } from 'exifr/dist/mini.esm.mjs';

// The small build of exifr knows tags by number.
const [DATE_TIME_ORIGINAL, OFFSET_TIME_ORIGINAL] = [0x9003, 0x9011];

/** A browser's picker hands over only the file. One that is no JPEG has no tags. */
export async function readTimeTags({ file }) {
  const options = { gps: false, reviveValues: false };
  const tags = await parse(await file.arrayBuffer(), options).catch(() => null);
  return {
    DateTimeOriginal: tags?.[DATE_TIME_ORIGINAL],
    OffsetTimeOriginal: tags?.[OFFSET_TIME_ORIGINAL],
  };
}

/** A picked picture's EXIF tags of time, and no others. A phone's picker has read them. */
export async function readTimeTags({ exif }) {
  const { DateTimeOriginal, OffsetTimeOriginal } = exif ?? {};
  return { DateTimeOriginal, OffsetTimeOriginal };
}

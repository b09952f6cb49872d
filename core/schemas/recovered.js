// Whole records, as a device hands them to a server that lacks them.
import { z } from 'zod';
import { TYPES } from '../recordTypes.js';
import { EDITS_REMEMBERED, MAX_OTHER_VERSIONS } from '../textVersions.js';
import { editId, instant, mediaKey } from './fields.js';

function versionFields(fields, texts) {
  const versions = texts.map((field) => [
    field,
    z.array(fields[field]).max(MAX_OTHER_VERSIONS).optional(),
  ]);
  return {
    otherVersions: z.strictObject(Object.fromEntries(versions)).optional(),
    editIds: z.array(editId).max(EDITS_REMEMBERED).optional(),
  };
}

/** Strict, so that a field missing from the table is refused and never dropped. */
function recordOf({ fields, texts }) {
  const shape = fields();
  return z.strictObject({
    ...shape,
    ...(texts && versionFields(shape, texts)),
    updatedAt: instant.optional(),
  });
}

/** A change as /sync gave it, and the key of its photo's new upload. */
export const recoveredChange = z.discriminatedUnion(
  'type',
  Object.entries(TYPES).map(([type, description]) =>
    z.object({
      type: z.literal(type),
      id: z.string().regex(/^[\w:-]{1,80}$/),
      updatedAt: instant,
      record: recordOf(description).nullable(),
      erasedEdits: z.array(editId).max(EDITS_REMEMBERED).optional(),
      mediaKey: mediaKey.optional(),
      fromAnotherAccount: z.boolean().optional(),
    })
  )
);

/*
 * A text that two devices changed, neither seeing the other's change, keeps both
 * versions: one in its field, the rest in the record's `otherVersions[field]`.
 * An edit replaces only its `base`, the version that it started from.
 */

export const MAX_OTHER_VERSIONS = 20;

export const otherVersionsOf = (record, field) =>
  record?.otherVersions?.[field] ?? [];

/** Every version of a text, the one in its field first. */
export const versionsOf = (record, field) =>
  [record?.[field], ...otherVersionsOf(record, field)].filter(Boolean);

/** The record with these versions of a text. The first goes in the field. */
export function withVersions(record, field, versions) {
  const [first = null, ...others] = new Set(versions.filter(Boolean));
  const { otherVersions: before, ...rest } = record;
  const otherVersions = { ...before, [field]: others };
  if (others.length === 0) delete otherVersions[field];
  return {
    ...rest,
    [field]: first,
    ...(Object.keys(otherVersions).length > 0 && { otherVersions }),
  };
}

/** Puts `value` in place of `base`. Beside another version, the later one leads. */
export function withTextEdit(record, field, { value, base, isLater }) {
  const versions = versionsOf(record, field);
  const unseen = versions.filter((version) => version !== base);
  const leads = isLater || base === versions[0];
  return withVersions(
    record,
    field,
    leads ? [value, ...unseen] : [...unseen, value]
  );
}

// Enough to recognize any edit that a device may yet send again.
export const EDITS_REMEMBERED = 50;

/**
 * A record lists its latest text edits. That shows an edit sent twice, and which
 * of two copies of the record grew out of the other.
 */
export const editIdsOf = (record) => record?.editIds ?? [];

export const withEditIds = (record, added) => ({
  ...record,
  editIds: [...new Set([...editIdsOf(record), ...added])].slice(
    -EDITS_REMEMBERED
  ),
});

/** Whether `record` has had every text edit that `other` has. */
export const hasEditsOf = (record, other) =>
  editIdsOf(other).every((id) => editIdsOf(record).includes(id));

/** What a tombstone lists: its `earlier` edits, and those of the record that it replaces. */
export const editsErasedWith = (record, earlier) =>
  editIdsOf(withEditIds({ editIds: earlier }, editIdsOf(record)));

/** Stands for a record's words without quoting them: its id, and each edit's. */
export const marksOfWords = (id, record) => [id, ...editIdsOf(record)];

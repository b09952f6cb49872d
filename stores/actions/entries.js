import { DRAFTS } from '@/constants/StoredKeys';
import { changedFields } from '@/core/records';
import { SOLE_ID } from '@/core/recordTypes';
import { newId } from '@/lib/device/newId';
import * as operations from '@/lib/sync/operations/entries';
import { keep, write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';

/** Resolves to the new entry's id, or null. */
export async function addEntry(visitId, { id = newId(), ...fields }) {
  const args = { id, visitId, ...fields };
  return (await write(operations.addEntry, args)) ? id : null;
}

export async function editEntry(entry, fields) {
  const changed = changedFields(entry, fields);
  const { id, visitId } = entry;
  return !changed || write(operations.editEntry, { id, visitId, ...changed });
}

function whatParentsWillSee({ answerTo, asked }) {
  if (answerTo)
    return 'Linked parents will see your answer, but not your question.';
  // A suggested question can quote About me.
  return asked
    ? `Linked parents will see your answer, and its question: “${asked}”`
    : 'Linked parents will see it right away.';
}

/** Hiding takes one tap. Showing asks first, since it cannot be taken back once read. */
export async function setPrivate(entry, isPrivate) {
  const agreed =
    isPrivate ||
    (await askToConfirm({
      title: `Let parents see this ${entry.kind}?`,
      message: whatParentsWillSee(entry),
      confirmLabel: 'Let them see it',
      cancelLabel: 'Keep it private',
    }));
  return agreed && editEntry(entry, { private: isPrivate });
}

/** The student's default. A parent's device never has it. */
export const selectStartsPrivate = ({ records }) =>
  Boolean(records.noteSettings[SOLE_ID]?.startsPrivate);

export const setStartsPrivate = (startsPrivate) =>
  write(operations.setNoteSettings, { startsPrivate });

export async function deleteEntry({ id, visitId, kind }) {
  const agreed = await askToConfirm({
    title: `Delete this ${kind}?`,
    message: 'It goes from every device, and can’t be brought back.',
    confirmLabel: `Delete ${kind}`,
    destructive: true,
  });
  const isDeleted =
    agreed && (await write(operations.deleteEntry, { id, visitId }));
  if (isDeleted) keep(DRAFTS.entry(id), undefined);
  return isDeleted;
}

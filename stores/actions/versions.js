// Settling a text that has two versions. Each choice is an ordinary edit.
import { bothTexts } from '@/core/drafts';
import { editContact } from '@/lib/sync/operations/contacts';
import { editEntry } from '@/lib/sync/operations/entries';
import { editQuestion } from '@/lib/sync/operations/questions';
import { answerQuestions } from '@/lib/sync/operations/ranking';
import { editVisit } from '@/lib/sync/operations/visits';
import { write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';

const EDITS = {
  entry: ({ id, visitId }, fields) =>
    write(editEntry, { id, visitId, ...fields }),
  visit: ({ id }, fields) => write(editVisit, { id, ...fields }),
  contact: ({ id }, fields) => write(editContact, { id, ...fields }),
  question: ({ id }, fields) => write(editQuestion, { id, ...fields }),
  reflection: ({ visitId, questionId }, { answer, base }) =>
    write(answerQuestions, {
      visitId,
      answers: { [questionId]: answer },
      base: { [questionId]: base.answer },
    }),
};

const replace = ({ type, record, field }, version, text) =>
  EDITS[type](record, { [field]: text, base: { [field]: version } });

/** `place` is `{type, record, field}`. */
export async function keepOneVersion(place, kept, dropped) {
  const agreed = await askToConfirm({
    title: 'Delete this version?',
    message: `“${dropped}”`,
    confirmLabel: 'Delete version',
    destructive: true,
  });
  return agreed && replace(place, dropped, kept);
}

export async function joinVersions(place, first, second) {
  const both = bothTexts(first, second);
  return (await replace(place, first, both)) && replace(place, second, both);
}

import { DRAFTS } from '@/constants/StoredKeys';
import { newId } from '@/lib/device/newId';
import * as operations from '@/lib/sync/operations/questions';
import { keep, write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';
import { changeDraft } from './composer';

/** Without a `collegeId`, it is for every visit. Resolves to the new id, or null. */
export async function addQuestion(fields) {
  const id = newId();
  return (await write(operations.addQuestion, { id, ...fields })) ? id : null;
}

export const rewordQuestion = async (question, text) =>
  text === question.text ||
  write(operations.editQuestion, { id: question.id, text });

export async function deleteQuestion({ id, collegeId }) {
  const agreed = await askToConfirm({
    title: collegeId
      ? 'Delete this question?'
      : 'Delete this question from every visit?',
    message: 'Any answers stay, as notes.',
    confirmLabel: 'Delete question',
    destructive: true,
  });
  const isDeleted = agreed && (await write(operations.deleteQuestion, { id }));
  if (isDeleted) keep(DRAFTS.question(id), undefined);
  return isDeleted;
}

/**
 * Sets the composer to answer one of questionsAt's. An answer can give away its
 * question, so it starts as "Only me" wherever parents cannot read that.
 */
export async function beginAnswer({ id: visitId, collegeId }, question) {
  const { source, text, category = null, isPersonal } = question;
  const begin = (tie, isPrivate) =>
    changeDraft(visitId, {
      mode: 'note',
      place: null,
      question: tie,
      category,
      ...(isPrivate && { isNotePrivate: true }),
    });
  if (source === 'suggested') return begin({ asked: text }, isPersonal);
  // What Reflect left open becomes a question, so that the answer can name it.
  const answerTo =
    source === 'own'
      ? question.id
      : await addQuestion({ collegeId, text, origin: text });
  if (answerTo) begin({ answerTo }, true);
}

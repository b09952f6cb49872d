import { newId } from '@/lib/device/newId';
import * as operations from '@/lib/sync/operations/ranking';
import { write } from '@/stores/records';

export const saveRatings = (visitId, ratings) =>
  write(operations.rateVisit, { visitId, ratings });

export const saveAnswers = (visitId, answers) =>
  write(operations.answerQuestions, { visitId, answers });

export const saveWeights = (weights) =>
  write(operations.setWeights, { weights });

/** Resolves to the new category's id, or null. */
export async function addCategory(label) {
  const id = newId();
  return (await write(operations.nameCategory, { id, label })) ? id : null;
}

export const renameCategory = (id, label) =>
  write(operations.nameCategory, { id, label });

export const deleteCategory = (id) => write(operations.deleteCategory, { id });

import * as operations from '@/lib/sync/operations/ranking';
import { write } from '@/stores/records';

export const saveRatings = (visitId, ratings) =>
  write(operations.rateVisit, { visitId, ratings });

export const saveAnswers = (visitId, answers) =>
  write(operations.answerQuestions, { visitId, answers });

export const saveWeights = (weights) =>
  write(operations.setWeights, { weights });

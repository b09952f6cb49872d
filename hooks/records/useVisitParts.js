import { useShallow } from 'zustand/react/shallow';
import { questionOf } from '@/core/visits/asking';
import { answersOf, entriesOf, ratingsOf } from '@/core/visits/digest';
import { useRecords } from '@/stores/records';

const useParts = (partsOf, visitId) =>
  useRecords(useShallow((state) => partsOf(state.records, visitId)));

export const useVisitEntries = (visitId) => useParts(entriesOf, visitId);
export const useVisitRatings = (visitId) => useParts(ratingsOf, visitId);
export const useVisitAnswers = (visitId) => useParts(answersOf, visitId);

/** The words of the question that an entry answers, if this device may know them. */
export const useQuestionOf = (entry) =>
  useRecords(({ records }) => questionOf(records, entry));

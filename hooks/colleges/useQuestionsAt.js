import { NOTHING_ABOUT_ME } from '@/core/profile/aboutMe';
import { tourQuestions } from '@/core/profile/tourQuestions';
import { questionsAt } from '@/core/visits/asking';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRanking } from '@/hooks/records/useRanking';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';
import { useAboutMe } from './useAboutMe';

/** One `isPersonal` if it would not be asked, or not in these words, but for the student’s About me. */
function useSuggested(college) {
  const meta = useCatalogue((state) => state.meta);
  const { weights } = useRanking();
  const [aboutMe] = useAboutMe();
  const isStudent = useCanEdit();
  if (!college) return [];
  const forAnyone = tourQuestions(college, meta, weights, NOTHING_ABOUT_ME);
  return tourQuestions(college, meta, weights, aboutMe).map((question) => ({
    ...question,
    isPersonal:
      isStudent && !forAnyone.some(({ text }) => text === question.text),
  }));
}

/** The questions of core's questionsAt. Suggested ones need the whole `college`, which may be null. */
export function useQuestionsAt(collegeId, college) {
  const suggested = useSuggested(college);
  const records = useRecords((state) => state.records);
  return questionsAt(records, collegeId, suggested);
}

import { tourQuestions } from '@/core/profile/tourQuestions';
import { useRanking } from '@/hooks/records/useRanking';
import { useCatalogue } from '@/stores/catalogue';
import { useAboutMe } from './useAboutMe';
import { useCollegeDetails } from './useCollege';

/** Up to five `{id, text, reason, category}` for a whole College, or none for null. */
export function useQuestionsAbout(college) {
  const meta = useCatalogue((state) => state.meta);
  const { weights } = useRanking();
  const [aboutMe] = useAboutMe();
  return college ? tourQuestions(college, meta, weights, aboutMe) : [];
}

/** The same by id. Empty until the college's details have been read. */
export const useTourQuestions = (collegeId) =>
  useQuestionsAbout(useCollegeDetails(collegeId).college);

import { tourQuestions } from '@/core/profile/tourQuestions';
import { useRanking } from '@/hooks/records/useRanking';
import { useCatalogue } from '@/stores/catalogue';
import { useAboutMe } from './useAboutMe';

/** Up to five `{id, text, reason, category}` for a whole College, or none for null. */
export function useQuestionsAbout(college) {
  const meta = useCatalogue((state) => state.meta);
  const { weights } = useRanking();
  const [aboutMe] = useAboutMe();
  return college ? tourQuestions(college, meta, weights, aboutMe) : [];
}

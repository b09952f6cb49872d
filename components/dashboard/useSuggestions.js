import { suggestionsBy } from '@/core/suggestions';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';

/** What this link's parent has sent its student. */
export const useSuggestions = ({ parentId }) =>
  suggestionsBy(parentId, {
    visits: useRecordsOf('visit'),
    recommendations: useRecordsOf('recommendation'),
  });

import { useMemo } from 'react';
import { judgeNeeds, needsOf } from '@/core/needs/needs';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';

function judgeOnce(aboutMe, meta, byId) {
  const needs = needsOf(aboutMe, meta);
  const judged = new Map();
  function judgedOf(collegeId) {
    if (!judged.has(collegeId))
      judged.set(collegeId, judgeNeeds(byId[collegeId], needs));
    return judged.get(collegeId);
  }
  return { needs, judgedOf };
}

/** The student's `needs`, and `judgedOf(collegeId)`. Weights play no part, so each is worked out once. */
export function useNeeds() {
  const [aboutMe] = useAboutMe();
  const meta = useCatalogue((state) => state.meta);
  const byId = useCatalogue((state) => state.byId);
  return useMemo(() => judgeOnce(aboutMe, meta, byId), [aboutMe, meta, byId]);
}

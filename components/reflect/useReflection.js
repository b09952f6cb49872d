import { useState } from 'react';
import { DRAFTS } from '@/constants/StoredKeys';
import { draftOver } from '@/core/drafts';
import { reflectionEdits, savedReflection } from '@/core/ranking/reflection';
import { answer } from '@/core/schemas/ranking';
import { useKeptState } from '@/hooks/records/useKeptState';
import { saveAnswers, saveRatings } from '@/stores/actions/ranking';
import { useRecords } from '@/stores/records';

const hasAny = (edits) => Object.keys(edits).length > 0;

export const answerProblem = (text) =>
  answer.safeParse(text).error?.issues[0].message;

/** A visit's `ratings` and `answers`, each a draftOver what is saved that outlasts a restart. */
export function useReflection(visitId) {
  const records = useRecords((state) => state.records);
  const [stored, keepStored] = useKeptState(DRAFTS.reflection(visitId), {});
  const saved = savedReflection(records, visitId);

  const store = (parts) =>
    keepStored(parts.ratings || parts.answers ? parts : undefined);
  const draftOf = (part) =>
    draftOver(saved[part], stored[part], (draft) =>
      store({ ...stored, [part]: draft })
    );
  const [ratings, answers] = [draftOf('ratings'), draftOf('answers')];

  const edits = reflectionEdits(saved, {
    ratings: ratings.edits,
    answers: answers.edits,
  });
  const isEdited = hasAny(edits.ratings) || hasAny(edits.answers);
  const [openedEdited] = useState(isEdited);

  /** Resolves to whether all of it was saved. If not, the draft stays. */
  async function save() {
    const results = await Promise.all([
      !hasAny(edits.ratings) || saveRatings(visitId, edits.ratings),
      !hasAny(edits.answers) || saveAnswers(visitId, edits.answers),
    ]);
    if (results.includes(false)) return false;
    store({ answers: answers.remainder });
    return true;
  }

  return {
    ratings,
    answers,
    isResumed: openedEdited && isEdited,
    isValid: !Object.values(answers.edits).some(answerProblem),
    discard: () => keepStored(undefined),
    save,
  };
}

import { useState } from 'react';
import { DRAFTS } from '@/constants/StoredKeys';
import { reflectionEdits, savedReflection } from '@/core/ranking/reflection';
import { answer } from '@/core/schemas/ranking';
import { useKeptState } from '@/hooks/records/useKeptState';
import { saveAnswers, saveRatings } from '@/stores/actions/ranking';
import { useRecords } from '@/stores/records';

const NO_DRAFT = { ratings: {}, answers: {} };

const hasAny = (edits) => Object.keys(edits).length > 0;

export const answerProblem = (text) =>
  answer.safeParse(text).error?.issues[0].message;

/** A visit's ratings and answers, with a draft over them that outlasts a restart. */
export function useReflection(visitId) {
  const rating = useRecords((state) => state.records.rating);
  const reflection = useRecords((state) => state.records.reflection);
  const [draft, keepDraft] = useKeptState(DRAFTS.reflection(visitId), NO_DRAFT);
  const saved = savedReflection({ rating, reflection }, visitId);
  const { ratings, answers } = reflectionEdits(saved, draft);
  const isEdited = hasAny(ratings) || hasAny(answers);
  const [openedEdited] = useState(isEdited);

  const edit = (part) => (id, value) =>
    keepDraft({ ...draft, [part]: { ...draft[part], [id]: value } });

  /** Resolves to whether all of it was saved. If not, the draft stays. */
  async function save() {
    const results = await Promise.all([
      !hasAny(ratings) || saveRatings(visitId, ratings),
      !hasAny(answers) || saveAnswers(visitId, answers),
    ]);
    if (results.includes(false)) return false;
    keepDraft(undefined);
    return true;
  }

  return {
    ratings: { ...saved.ratings, ...draft.ratings },
    answers: { ...saved.answers, ...draft.answers },
    isResumed: openedEdited && isEdited,
    isValid: !Object.values(draft.answers).some(answerProblem),
    rate: edit('ratings'),
    reply: edit('answers'),
    discard: () => keepDraft(undefined),
    save,
  };
}

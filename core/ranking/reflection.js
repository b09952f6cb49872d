import { categoriesWith, UNSEEN } from '../categories.js';
import { ascending } from '../order.js';
import { visitPartId } from '../records.js';
import { REFLECTION_QUESTIONS } from '../visits/questions.js';
import { averageStars } from './tally.js';

/** A visit's stars in a category: UNSEEN, or undefined if unanswered. */
export function savedStars({ rating, unseen }, visitId, category) {
  const id = visitPartId(visitId, category);
  return rating[id]?.stars ?? (unseen[id] ? UNSEEN : undefined);
}

/** A visit's saved `{ratings, answers}`, with a key for every category and question. */
export function savedReflection(records, visitId) {
  const byId = (items, valueOf) =>
    Object.fromEntries(items.map(({ id }) => [id, valueOf(id)]));
  return {
    ratings: byId(categoriesWith(records.category).all, (id) =>
      savedStars(records, visitId, id)
    ),
    answers: byId(
      REFLECTION_QUESTIONS,
      (id) => records.reflection[visitPartId(visitId, id)]?.answer
    ),
  };
}

/**
 * What a draft changes. Only that is sent, so another device's edits survive.
 * Stars in a category that has since been deleted change nothing.
 */
export function reflectionEdits(saved, draft) {
  const ratings = Object.entries(draft.ratings)
    .filter(([id]) => id in saved.ratings)
    .filter(([id, stars]) => (stars ?? UNSEEN) !== saved.ratings[id])
    .map(([id, stars]) => [id, stars || null]);
  const answers = Object.entries(draft.answers)
    .map(([id, text]) => [id, text.trim() || null])
    .filter(([id, text]) => text !== (saved.answers[id] ?? null));
  return {
    ratings: Object.fromEntries(ratings),
    answers: Object.fromEntries(answers),
  };
}

/** What the other colleges got in a category, best first. */
export function starsElsewhere(colleges, collegeId, category) {
  return colleges
    .filter((other) => other.collegeId !== collegeId && other.stars[category])
    .map((other) => ({
      collegeId: other.collegeId,
      name: other.name,
      stars: averageStars(other, category),
    }))
    .sort((a, b) => b.stars - a.stars || ascending(a.name, b.name));
}

import { categoriesWith, UNSEEN } from '../categories.js';
import { readDraft } from '../drafts.js';
import { ascending } from '../order.js';
import { visitPartId } from '../records.js';
import { REFLECTION_QUESTIONS } from '../visits/questions.js';
import { byStart } from '../visits/states.js';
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

/** Whether a visit's stored draft holds anything that Save would change. */
export function hasUnsavedDraft(records, visitId, stored) {
  if (!stored) return false;
  const saved = savedReflection(records, visitId);
  const { ratings, answers } = reflectionEdits(saved, {
    ratings: readDraft(saved.ratings, stored.ratings).edits,
    answers: readDraft(saved.answers, stored.answers).edits,
  });
  return Object.keys({ ...ratings, ...answers }).length > 0;
}

/**
 * The college's `others` visits that gave stars in a category, as `{visit, stars}`,
 * and the `average` of `count` visits that counts if this one gives `stars`.
 */
export function starsAcrossVisits(records, visit, category, stars) {
  const others = Object.values(records.visit)
    .filter(
      ({ id, collegeId, state }) =>
        collegeId === visit.collegeId &&
        state === 'completed' &&
        id !== visit.id
    )
    .sort(byStart)
    .map((it) => ({ visit: it, stars: savedStars(records, it.id, category) }))
    .filter((it) => it.stars);
  const given = [...others.map((it) => it.stars), stars].filter(Boolean);
  const total = given.reduce((sum, each) => sum + each, 0);
  return { others, count: given.length, average: total / given.length || null };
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

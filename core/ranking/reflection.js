import { CATEGORY_IDS } from '../categories.js';
import { ascending } from '../order.js';
import { visitPartId } from '../records.js';
import { REFLECTION_QUESTIONS } from '../visits/questions.js';
import { averageStars } from './tally.js';

/** A visit's saved `{ratings, answers}`. An unrated category is undefined. */
export function savedReflection({ rating, reflection }, visitId) {
  const pick = (records, ids, field) =>
    Object.fromEntries(
      ids.map((id) => [id, records[visitPartId(visitId, id)]?.[field]])
    );
  const questionIds = REFLECTION_QUESTIONS.map(({ id }) => id);
  return {
    ratings: pick(rating, CATEGORY_IDS, 'stars'),
    answers: pick(reflection, questionIds, 'answer'),
  };
}

/** What a draft changes. Only that is sent, so another device's edits survive. */
export function reflectionEdits(saved, draft) {
  const differing = (part, tidy) =>
    Object.fromEntries(
      Object.entries(draft[part])
        .map(([id, value]) => [id, tidy(value)])
        .filter(([id, value]) => value !== (saved[part][id] ?? null))
    );
  return {
    ratings: differing('ratings', (stars) => stars),
    answers: differing('answers', (text) => text.trim() || null),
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

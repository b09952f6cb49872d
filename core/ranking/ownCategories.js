import { z } from 'zod';
import { isSameLabel } from '../categories.js';
import { categoryLabel } from '../schemas/ranking.js';
import { countOf, listInWords } from '../words.js';
import { starsElsewhere } from './reflection.js';
import { spokenStars } from './wording.js';

const MOST_NAMED = 8;

/** The form that names a category, which none of the `others` may share a name with. */
export const categoryForm = (others) =>
  z.object({
    label: categoryLabel.superRefine((typed, context) => {
      const twin = others.find(({ label }) => isSameLabel(label, typed));
      if (twin) context.addIssue(`You already have ${twin.label}.`);
    }),
  });

function ratingsLostText(colleges, category) {
  const rated = starsElsewhere(colleges, null, category).map(
    ({ name, stars }) => `${name} (${spokenStars(stars)})`
  );
  if (rated.length === 0) return 'No college is rated on it.';
  const rest = rated.length - MOST_NAMED;
  const named =
    rest > 1 ? [...rated.slice(0, MOST_NAMED), `${rest} more colleges`] : rated;
  return `Your ratings in it go for good: ${listInWords(named)}. To keep them, switch it off instead.`;
}

/** What deleting a category takes from these tallied colleges, and leaves of these entries. */
export function deletionText(category, colleges, entries) {
  const filed = entries.filter((entry) => entry.category === category);
  const photos = filed.filter(({ kind }) => kind === 'photo').length;
  const kept = [
    filed.length > photos && countOf(filed.length - photos, 'note'),
    photos > 0 && countOf(photos, 'photo'),
  ].filter(Boolean);
  const lost = ratingsLostText(colleges, category);
  return kept.length > 0
    ? `${lost} Its ${listInWords(kept)} will stay, under no category.`
    : lost;
}

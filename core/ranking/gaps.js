import { latestVisit } from './tally.js';

/** Each of `categories` that a visited college has no stars in, and the visit to put them on. */
export function ratingGaps(colleges, categories) {
  return colleges.flatMap((college) => {
    const visit = latestVisit(college);
    if (!visit) return [];
    return categories
      .filter((category) => !college.stars[category])
      .map((category) => ({ visitId: visit.id, name: college.name, category }));
  });
}

import { byStart } from '../visits/states.js';
import { savedStars } from './reflection.js';
import { latestVisit } from './tally.js';

/**
 * Each of `categories` that a visited college has no stars in, and the visit to
 * put them on. One that the student didn't see on that visit is no gap.
 */
export function ratingGaps(colleges, categories) {
  return colleges.flatMap((college) => {
    const { collegeId, name, stars, unseen } = college;
    const visitId = latestVisit(college)?.id;
    if (!visitId) return [];
    const wasUnseen = (category) =>
      unseen.some((it) => it.visitId === visitId && it.category === category);
    return categories
      .filter((category) => !stars[category] && !wasUnseen(category))
      .map((category) => ({ collegeId, visitId, name, category }));
  });
}

/**
 * Whether a completed visit has some of `categories` answered, with stars or
 * "Didn't see", and some still open. A later visit's answer closes one too.
 */
export function isHalfRated(records, visit, categories) {
  const isAnswered = ({ id }, category) =>
    savedStars(records, id, category) !== undefined;
  const open = categories.filter((category) => !isAnswered(visit, category));
  if (open.length === 0 || open.length === categories.length) return false;
  const later = Object.values(records.visit).filter(
    (other) =>
      other.collegeId === visit.collegeId &&
      other.state === 'completed' &&
      byStart(other, visit) > 0
  );
  return open.some(
    (category) => !later.some((other) => isAnswered(other, category))
  );
}

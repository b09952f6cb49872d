export const MAX_STUDENTS = 5;
export const INVITE_CODE_LENGTH = 6;
export const INVITE_HOURS = 48;

/** The parents who wrote some of `entries`, in the order of their first. */
export const parentIdsIn = (entries) => [
  ...new Set(
    entries
      .filter(({ authorRole }) => authorRole === 'parent')
      .map(({ authorId }) => authorId)
  ),
];

export const isActiveLink = ({ state }) => state === 'active';

const isAmong = (links) => (link) => links.some(({ id }) => id === link.id);

/** What to tell a parent whose `{active, pending}` links have changed, if anything. */
export function linkNews(before, after) {
  const remains = isAmong([...after.active, ...after.pending]);
  if (!before.active.every(remains)) {
    return 'A link has ended, so that student is no longer shown.';
  }
  if (!before.pending.every(remains)) {
    return 'A request was declined or withdrawn. Asking again takes a new code.';
  }
  const approved = after.active.find(isAmong(before.pending));
  return approved && `${approved.studentName} approved your request.`;
}

/** A parent's proposal that the student has yet to answer. */
export const isOpenProposal = ({ state, proposalState }) =>
  state === 'planned' && proposalState === 'pending';

/** A planned visit as a parent's proposal, which keeps what they wrote. */
export const asProposal = (visit, parent) => ({
  ...visit,
  proposedBy: parent.id,
  proposedByName: parent.displayName,
  proposalState: 'pending',
  proposal: {
    plannedDate: visit.plannedDate,
    plannedTime: visit.plannedTime,
    notes: visit.notes,
  },
});

/** A whole recommendation record, from the fields given when it is created. */
export const newRecommendation = (fields, { parent, at }) => ({
  id: fields.id,
  parentId: parent.id,
  parentName: parent.displayName,
  studentId: fields.studentId,
  collegeId: fields.collegeId,
  note: fields.note ?? '',
  state: 'new',
  createdAt: at,
});

/** Saving a recommendation files its college as Like, but never demotes a Love. */
export const listEntryOnSaving = ({ studentId, collegeId }, current) => ({
  userId: studentId,
  collegeId,
  status: current?.status === 'love' ? 'love' : 'like',
});

export const isNewRecommendation = ({ state }) => state === 'new';

import { SOLE_ID, TYPES } from '@/core/recordTypes';

const SUBJECT = 'aboutMe';

function effectOf(fields, { user, records }) {
  // The records on a parent's device are their student's.
  if (user.role !== 'student') return [];
  const change = records.aboutMe[SOLE_ID]
    ? { fields }
    : { record: { ...TYPES.aboutMe.blank, ...fields } };
  return [{ type: 'aboutMe', id: SOLE_ID, ...change }];
}

/** Give it only what changed, so that edits from two devices merge. */
export const editAboutMe = (fields, context) => ({
  label: 'About me',
  subject: SUBJECT,
  request: {
    method: 'PATCH',
    path: '/about-me',
    body: { ...fields, updatedAt: context.at },
  },
  changes: effectOf(fields, context),
});

/** A parent's, with the edits that have yet to reach the server. A student has none to pass. */
export const withUnsentEdits = (saved, items) =>
  saved &&
  items
    .filter(
      ({ subject, status }) => subject === SUBJECT && status === 'pending'
    )
    .reduce((before, { request }) => ({ ...before, ...request.body }), saved);

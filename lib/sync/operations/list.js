/** A status of null removes the college from the list. */
export const fileCollege = ({ collegeId, status }, { user, at }) => ({
  label: status ? 'Saved college' : 'Removed college',
  collegeId,
  request: {
    method: status ? 'PUT' : 'DELETE',
    path: `/list/${collegeId}`,
    body: { status: status ?? undefined, updatedAt: at },
  },
  changes: [
    {
      type: 'listEntry',
      id: collegeId,
      record: status
        ? { userId: user.id, collegeId, status, updatedAt: at }
        : null,
    },
  ],
});

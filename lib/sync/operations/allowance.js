/** A profile view or comparison, with the day on which it was made. */
export const reportUse = ({ limit, id, day }) => ({
  label: 'Use of the free plan',
  silent: true,
  request: {
    method: 'POST',
    path: '/usage',
    body: {
      kind: limit,
      day,
      [limit === 'profileView' ? 'collegeId' : 'id']: id,
    },
  },
  changes: [],
});

export const PURCHASE = 'purchase';

export const purchasePremium = () => ({
  label: 'Upgrade to Premium',
  subject: PURCHASE,
  first: true,
  request: { method: 'POST', path: '/billing/purchase' },
  changes: [],
});

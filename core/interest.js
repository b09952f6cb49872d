/** How a student has filed a college, warmest first. */
export const INTERESTS = [
  { id: 'love', label: 'Love', icon: 'favorite' },
  { id: 'like', label: 'Like', icon: 'thumb-up' },
  { id: 'not_interested', label: 'Not Interested', icon: 'block' },
];

export const INTEREST_BY_ID = Object.fromEntries(
  INTERESTS.map((interest) => [interest.id, interest])
);

export const isWanted = (status) => status === 'love' || status === 'like';

export const canBeDealBreaker = ({ kind, tag }) =>
  kind === 'note' && tag === 'con';

/** The mark counts only while its note is a con. */
export const isDealBreaker = (entry) =>
  Boolean(entry.dealBreaker) && canBeDealBreaker(entry);

/** Such as "a deal-breaker", or null for none. */
export function dealBreakersText({ length }) {
  if (length === 0) return null;
  return length === 1 ? 'a deal-breaker' : `${length} deal-breakers`;
}

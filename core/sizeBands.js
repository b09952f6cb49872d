export const SIZE_BANDS = [
  { id: 'small', label: 'Small (under 2,000)' },
  { id: 'medium', label: 'Medium (2,000–15,000)' },
  { id: 'large', label: 'Large (over 15,000)' },
];

/** By undergraduates. A graduate school's 0 don't make it a small college. */
export function sizeBand({ size }) {
  if (!size) return null;
  if (size < 2000) return 'small';
  return size <= 15000 ? 'medium' : 'large';
}

import { selectComparison } from '@/stores/actions/comparison';
import { useRecords } from '@/stores/records';

/** `{collegeIds, ranWith}`, for the rules in core/compare/slots.js. */
export const useComparison = () => useRecords(selectComparison);

import { useCollege } from './useCollege';

/** Has a stand-in for a new device, whose records can arrive before its catalogue. */
export const useCollegeName = (collegeId) =>
  useCollege(collegeId)?.name ?? 'College';

import { useCollege } from './useCollege';

/** The zone of a college's clocks. Undefined, which means the device's, while it is unknown. */
export const useCampusZone = (collegeId) =>
  useCollege(collegeId)?.timeZone ?? undefined;

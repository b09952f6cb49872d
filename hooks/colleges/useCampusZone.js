import { zoneIn } from '@/core/visits/times';
import { useCatalogue } from '@/stores/catalogue';

/** The zone of a college's clocks. Undefined, which means the device's, while it is unknown. */
export const useCampusZone = (collegeId) =>
  useCatalogue(({ byId }) => zoneIn(byId, { collegeId }));

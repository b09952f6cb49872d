import { z } from 'zod';
import { DAILY_LIMIT_IDS } from '../limits.js';
import { calendarDate, collegeId, oneOf, uuid } from './fields.js';

export const usageReport = z
  .object({
    kind: oneOf('The kind', DAILY_LIMIT_IDS),
    collegeId: collegeId.optional(),
    // Given with a comparison, it makes sending the report again harmless.
    id: uuid.optional(),
    day: calendarDate.optional(),
  })
  .refine((report) => report.kind !== 'profileView' || report.collegeId, {
    error: 'A profile view needs a collegeId.',
    path: ['collegeId'],
  });

import { randomUUID } from 'node:crypto';
import { describeUsage } from '../../core/limits.js';
import { usageReport } from '../../core/schemas/usage.js';
import { chargeForProfile, chargeToday } from './charges.js';

export default async function usageRoutes(app) {
  app.post(
    '/usage',
    {
      schema: {
        summary: 'Count a profile view or a comparison',
        body: usageReport,
      },
    },
    async (request) => {
      const { kind, collegeId, id = randomUUID(), day } = request.body;
      if (kind === 'comparison') {
        return describeUsage(
          await chargeToday(request, { limit: kind, id }, day)
        );
      }
      await app.catalogue.requireCollege(collegeId);
      return describeUsage(await chargeForProfile(request, collegeId, day));
    }
  );
}

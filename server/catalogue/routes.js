import { z } from 'zod';
import { plainSummary } from '../../core/catalogue/summaries.js';
import { collegesQuery, toFindRequest } from '../../core/schemas/colleges.js';
import { collegeId } from '../../core/schemas/fields.js';
import { notFound } from '../errors.js';
import { chargeForProfile } from '../limits/charges.js';
import { decompress } from './edition.js';

export default async function catalogueRoutes(app) {
  /** Sends a part of the offline copy as it is stored, already compressed. */
  const sendPart = (part) => async (request, reply) => {
    const edition = await app.catalogue.current();
    const { 'if-none-match': known, 'accept-encoding': accepted } =
      request.headers;
    reply.headers({ etag: `"${edition.version}"`, vary: 'Accept-Encoding' });
    if (known?.includes(`"${edition.version}"`)) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (!accepted?.includes('gzip')) return decompress(edition[part]);
    return reply.header('content-encoding', 'gzip').send(edition[part]);
  };

  async function findCollege({ params }) {
    const college = (await app.catalogue.current()).college(params.id);
    if (!college) throw notFound('college');
    return college;
  }

  app.get(
    '/health',
    {
      config: { public: true },
      schema: { summary: 'Check that the server is up' },
    },
    async () => {
      const { count, sample } = (await app.catalogue.current()).meta;
      return { ok: true, colleges: count, sample };
    }
  );

  app.get(
    '/colleges',
    {
      schema: {
        summary: 'Search the open colleges',
        querystring: collegesQuery,
      },
    },
    async (request) => {
      const { finder } = await app.catalogue.current();
      const found = finder.find(toFindRequest(request.query));
      return {
        ...found,
        items: found.items.map(plainSummary),
        hidden: found.hidden && plainSummary(found.hidden),
      };
    }
  );

  app.get(
    '/colleges/:id',
    {
      schema: {
        summary: 'Get a college’s profile, which counts as a view',
        params: z.object({ id: collegeId }),
      },
    },
    async (request) => {
      const college = await findCollege(request);
      await chargeForProfile(request, college.id);
      return college;
    }
  );

  app.get(
    '/catalogue',
    { compress: false, schema: { summary: 'Get every college’s summary' } },
    sendPart('summaries')
  );

  app.get(
    '/catalogue/details',
    { compress: false, schema: { summary: 'Get every college’s details' } },
    sendPart('details')
  );

  // Not a profile view: Compare and Live Visit read it too.
  app.get(
    '/catalogue/details/:id',
    {
      schema: {
        summary: 'Get one college, while the offline copy downloads',
        params: z.object({ id: collegeId }),
      },
    },
    findCollege
  );
}

import { feedQuery, readFeed } from './feed.js';

export default async function syncRoutes(app) {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Changes to the caller’s records since the cursor',
        querystring: feedQuery,
      },
    },
    ({ user, query }) => readFeed(app, user, user, query.cursor)
  );
}

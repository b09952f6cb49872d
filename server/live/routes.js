import { z } from 'zod';
import { uuid } from '../../core/schemas/fields.js';
import { openAccountStream } from './accountStream.js';
import { serveSocket } from './connection.js';
import { openVisitStream } from './visitStream.js';

// The token comes in the first frame: a browser can put it in no header, and a
// URL ends up in logs.
const socketRoute = (schema) => ({
  websocket: true,
  config: { public: true },
  schema,
});

export default async function liveRoutes(app) {
  app.get(
    '/live',
    socketRoute({ summary: 'Hear when there is something to pull' }),
    (socket) =>
      serveSocket(app, socket, (connection) =>
        openAccountStream(app.db, connection)
      )
  );

  app.get(
    '/live/:visitId',
    socketRoute({
      summary: 'Receive a visit’s changes as they happen',
      params: z.object({ visitId: uuid }),
    }),
    (socket, { params }) =>
      serveSocket(app, socket, (connection) =>
        openVisitStream(app.db, params.visitId, connection)
      )
  );
}

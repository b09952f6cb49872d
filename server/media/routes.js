import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { mediaKey, oneOf } from '../../core/schemas/fields.js';
import { requireMediaViewer } from '../access.js';
import { requireRoomForPhoto } from '../capacity.js';
import { now } from '../clock.js';
import { invalid, notFound, tooLarge, unauthorized } from '../errors.js';
import { findMedia, purgeMedia } from './attachments.js';
import {
  fileName,
  IMAGE_SIZES,
  MAX_UPLOAD_BYTES,
  renderSizes,
} from './images.js';

async function readUpload(request) {
  try {
    const part = await request.file();
    const bytes = await part.toBuffer();
    if (!part.file.truncated) return bytes;
  } catch (error) {
    if (error.statusCode !== 413) {
      throw invalid('Send the photo as the multipart field “file”.');
    }
  }
  throw tooLarge(`A photo can be up to ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);
}

/** An account deleted during an upload could not remove files that came later. */
async function discardIfOwnerless(app, key) {
  const uploader = await app.db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.uploaderId')
    .select('users.id')
    .where('media.key', '=', key)
    .where('media.state', '=', 'uploaded')
    .executeTakeFirst();
  if (uploader) return;
  await purgeMedia(app, [key]);
  throw unauthorized('Sign in to continue.');
}

export default async function mediaRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5 },
  });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a photo as the multipart field “file”',
        consumes: ['multipart/form-data'],
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request);
      await requireRoomForPhoto(app.db, request.user);
      const sizes = await renderSizes(upload);
      const key = randomUUID();
      // The row goes first, so that a crash leaves no file unlisted.
      await app.db
        .insertInto('media')
        .values({
          key,
          uploaderId: request.user.id,
          state: 'uploaded',
          bytes: sizes.reduce((sum, { bytes }) => sum + bytes.length, 0),
          createdAt: now(),
        })
        .execute();
      await Promise.all(
        sizes.map(({ size, bytes }) =>
          app.media.put(fileName(key, size), bytes)
        )
      );
      await discardIfOwnerless(app, key);
      reply.code(201);
      return { mediaKey: key };
    }
  );

  app.get(
    '/media/:key',
    {
      schema: {
        summary: 'A photo, for those who may see its entry',
        params: z.object({ key: mediaKey }),
        querystring: z.object({
          size: oneOf('The size', IMAGE_SIZES).default('full'),
        }),
      },
    },
    async ({ user, params, query }, reply) => {
      const media = await findMedia(app.db, params.key);
      if (!media) throw notFound('photo');
      await requireMediaViewer(app.db, user, media);
      const bytes = await app.media.get(fileName(media.key, query.size));
      if (!bytes) throw notFound('photo');
      return reply.type('image/jpeg').send(bytes);
    }
  );
}

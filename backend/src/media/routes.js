import { promisify } from 'node:util';
import { LIMITS } from '@askaround/common/limits';
import { choice, numeric, text } from '@askaround/common/schemas/fields';
import multer from 'multer';
import { z } from 'zod';
import { ApiError } from '../core/apiError.js';
import { createSignedUrl, hasValidSignature, requireReader } from './access.js';
import { cleanContent } from './content.js';
import { readBytes } from './fileStorage.js';
import { requireUpload, storeUpload } from './uploads.js';

const limits = { fileSize: LIMITS.fileBytes, files: 1, fields: 4, fieldSize: 100 };
const parseForm = promisify(multer({ limits }).single('file'));

async function readForm(request, response) {
  await parseForm(request, response).catch(({ code }) => {
    const limit = LIMITS.fileBytes / 2 ** 20;
    throw code === 'LIMIT_FILE_SIZE'
      ? new ApiError('file_too_large', { limit })
      : new ApiError('file_missing');
  });
  if (!request.file) throw new ApiError('file_missing');
}

/** A removed listing picture is `not_found`, where a private file would ask for a session. */
const identifyReader = (ctx, file) =>
  ctx.identify().catch((error) => {
    throw file.purpose === 'listing' && error.code === 'signed_out'
      ? new ApiError('not_found')
      : error;
  });

export const routes = [
  // Stores one picture or document and returns its address, relative to the API.
  {
    method: 'post',
    path: '/media',
    read: readForm,
    body: z.object({ purpose: choice(['listing', 'request', 'chat', 'document']) }),
    rate: 'too_many_uploads',
    prepare: ({ file, body, user }) => cleanContent(file.buffer, body.purpose, user.id),
    handle: (ctx) => storeUpload(ctx, ctx.body.purpose, ctx.prepared),
  },
  // Listing pictures are public until removed. The rest need a reader's token or a signed address.
  {
    method: 'get',
    path: '/media/:id',
    isPublic: true,
    query: z.object({
      size: choice(['full', 'thumb']).default('full'),
      until: numeric(z.int().optional()),
      signature: text(1, 100).optional(),
    }),
    async handle(ctx) {
      const { settings, query } = ctx;
      const file = await requireUpload(ctx.db, ctx.params.id);
      if (!file.isPublic && !hasValidSignature(settings, file, query)) {
        await requireReader({ ...ctx, user: await identifyReader(ctx, file) }, file);
      }
      const size = file.contentType.startsWith('image/') ? query.size : 'full';
      return { file, bytes: await readBytes(settings, file, size) };
    },
    send(response, { file, bytes }) {
      const caching = file.isPublic ? 'public, max-age=86400, immutable' : 'no-store';
      response.type(file.contentType).set('Cache-Control', caching).send(bytes);
    },
  },
  // A short-lived address, for opening a document outside the app.
  {
    method: 'get',
    path: '/media/:id/link',
    async handle(ctx) {
      const file = await requireUpload(ctx.db, ctx.params.id);
      await requireReader(ctx, file);
      return { url: createSignedUrl(ctx.settings, file) };
    },
  },
];

/**
 * The AI interface. `ctx.ai` is absent, or an object with either job or both:
 *
 * - `embed(texts, {signal})`: one vector of numbers for each text, made by `embeddingModel`
 * - `describePhoto({bytes, contentType, language}, {signal})`: `{text, category}`
 *
 * Calls go through this file, which applies the timeout and validates the reply.
 */
import { once } from 'node:events';
import { TIMEOUT_MS } from '@askaround/common/limits';
import { REQUEST_CHARS } from '@askaround/common/schemas/demand';
import { category, text } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { ApiError } from '../core/apiError.js';
import { readBytes } from '../media/fileStorage.js';
import { requireOwnUploads } from '../media/uploads.js';

const descriptionSchema = z.object({ text: text(1, REQUEST_CHARS.max), category });

// Races the call as well as aborting it, since a plug-in may ignore the signal.
async function callWithTimeout(call) {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(
    () => controller.abort(new Error(`AI call timed out after ${TIMEOUT_MS.ai} ms`)),
    TIMEOUT_MS.ai,
  );
  const timeout = once(signal, 'abort').then(() => signal.throwIfAborted());
  try {
    return await Promise.race([call({ signal }), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

function toUnitLength(numbers) {
  const vector = new Float32Array(numbers);
  let squares = 0;
  for (const number of vector) squares += number * number;
  if (squares === 0 || !Number.isFinite(squares))
    throw new Error(`Vector can't be normalized: squares=${squares}`);
  const length = Math.sqrt(squares);
  return vector.map((number) => number / length);
}

/** A unit vector for each text, as a Float32Array. */
export async function embedTexts(ai, texts) {
  const vectors = await callWithTimeout((options) => ai.embed(texts, options));
  if (vectors?.length !== texts.length) {
    throw new Error(`Expected ${texts.length} vectors, got ${vectors?.length}`);
  }
  return vectors.map(toUnitLength);
}

export async function describePhoto(ctx, photoUrl) {
  const { ai, settings, language } = ctx;
  const [file] = await requireOwnUploads(ctx, [photoUrl], 'request', 'photoUrl');
  if (!ai?.describePhoto) throw new ApiError('ai_unavailable');
  const photo = { bytes: await readBytes(settings, file), contentType: file.contentType, language };
  try {
    return descriptionSchema.parse(
      await callWithTimeout((options) => ai.describePhoto(photo, options)),
    );
  } catch (cause) {
    throw new ApiError('ai_unavailable', {}, { cause });
  }
}

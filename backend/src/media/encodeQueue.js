import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { ApiError } from '../core/apiError.js';
import { encodePicture } from './encodePicture.js';

const MAX_QUEUED_BYTES_PER_OWNER = 60 * 2 ** 20;
// The app sends pictures of at most 1280 × 1280 px.
const SMALL_PICTURE_PIXELS = 2_000_000;
const CHILD_TIMEOUT_MS = 45_000;

const runSmallEncode = pLimit(2);
const runLargeEncode = pLimit(1);
const ownerQueues = new Map();

/**
 * A large picture can take 300 MB, much of which malloc would not return until the process exits.
 */
async function encodeInChildProcess(picture) {
  const child = fork(new URL('encodeProcess.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
    timeout: CHILD_TIMEOUT_MS,
  });
  let reply;
  child.once('message', (message) => (reply = message));
  child.send(picture);
  const [exitCode, signal] = await once(child, 'close');
  if (reply) return reply.content;
  const cause = new Error(`encode process ended with exitCode=${exitCode} signal=${signal}`);
  throw new ApiError('storage_unavailable', {}, { cause });
}

const encodeWhenFree = (picture) =>
  picture.pixelCount > SMALL_PICTURE_PIXELS
    ? runLargeEncode(() => encodeInChildProcess(picture))
    : runSmallEncode(() => encodePicture(picture).catch(() => null));

/**
 * Resolves to the result of `encodePicture`, or to null for a damaged picture. Small pictures never
 * wait for another owner's large ones, and an owner has one picture in the shared queues at a time.
 */
export async function queueEncode(ownerId, picture) {
  const queue = ownerQueues.get(ownerId) ?? { run: pLimit(1), byteCount: 0 };
  if (queue.byteCount + picture.bytes.length > MAX_QUEUED_BYTES_PER_OWNER) {
    const limit = MAX_QUEUED_BYTES_PER_OWNER / 2 ** 20;
    throw new ApiError('upload_queue_full', { limit }, { retryAfter: 5 });
  }

  ownerQueues.set(ownerId, queue);
  queue.byteCount += picture.bytes.length;
  try {
    return await queue.run(() => encodeWhenFree(picture));
  } finally {
    queue.byteCount -= picture.bytes.length;
    if (queue.byteCount === 0) ownerQueues.delete(ownerId);
  }
}

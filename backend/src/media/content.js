import { LIMITS } from '@askaround/common/limits';
import sharp from 'sharp';
import { ApiError } from '../core/apiError.js';
import { queueEncode } from './encodeQueue.js';

// What a progressive RGB JPEG of `LIMITS.filePixels` takes.
const MAX_DECODE_BYTES = LIMITS.filePixels * 3 * 2;

// Checked before sharp sees the bytes, since it would also open SVG, TIFF and more.
const SIGNATURES = Object.entries({
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'application/pdf': /^%PDF-/,
});

function throwDamaged() {
  throw new ApiError('file_damaged');
}

/** A progressive picture is decoded whole, so CMYK and 16-bit RGBA ones get a lower limit. */
function getMaxPixels({ format, isProgressive, channels, depth }) {
  if (!isProgressive) return LIMITS.filePixels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return Math.min(LIMITS.filePixels, MAX_DECODE_BYTES / (channels * bytesPerSample));
}

/** What to store for an upload: pictures come out upright, resized, opaque and without metadata. */
export async function cleanContent(bytes, purpose, ownerId) {
  const start = bytes.toString('latin1', 0, 12);
  const [contentType] = SIGNATURES.find(([, signature]) => signature.test(start)) ?? [];
  const isPdf = contentType === 'application/pdf';
  if (!contentType || (isPdf && purpose !== 'document')) throw new ApiError('file_type');
  if (isPdf) return { contentType, sizes: { full: bytes } };

  const metadata = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwDamaged);
  const { width, height, format, hasAlpha } = metadata;
  const pixelCount = width * height;
  const maxPixels = getMaxPixels(metadata);
  if (pixelCount > maxPixels) throw new ApiError('too_many_pixels', { limit: maxPixels / 1e6 });

  return (await queueEncode(ownerId, { bytes, format, hasAlpha, pixelCount })) ?? throwDamaged();
}

import { LIMITS } from '@askaround/common/limits';
import sharp from 'sharp';
import { ApiError } from '../core/apiError.js';

const THUMBNAIL_PX = 320;

// Checked before sharp sees the bytes, since it would also open SVG, TIFF and more.
const SIGNATURES = Object.entries({
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'application/pdf': /^%PDF-/,
});

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

const damaged = () => {
  throw new ApiError('file_damaged');
};

/** What to store for an upload: pictures come out upright, resized and without metadata. */
export async function cleanContent(bytes, purpose) {
  const start = bytes.toString('latin1', 0, 12);
  const [contentType] = SIGNATURES.find(([, signature]) => signature.test(start)) ?? [];
  const isPdf = contentType === 'application/pdf';
  if (!contentType || (isPdf && purpose !== 'document')) throw new ApiError('file_type');
  if (isPdf) return { contentType, sizes: { full: bytes } };

  const picture = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { width, height } = await picture.metadata().catch(damaged);
  if (width * height > LIMITS.filePixels) {
    throw new ApiError('too_many_pixels', { limit: LIMITS.filePixels / 1e6 });
  }
  const full = await picture.resize(within(LIMITS.photoSidePx)).toBuffer().catch(damaged);
  const thumb = await sharp(full).resize(within(THUMBNAIL_PX)).toBuffer();
  return { contentType, sizes: { full, thumb } };
}

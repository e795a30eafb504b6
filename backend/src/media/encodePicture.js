import { LIMITS } from '@askaround/common/limits';
import sharp from 'sharp';

const THUMBNAIL_PX = 320;
// A larger PNG is a photograph, which a JPEG stores in a fraction of the bytes.
const MAX_PNG_BYTES = 256 * 1024;
const LIGHT_LUMINANCE = 0.9 * 255;
const BACKGROUNDS = { light: '#FFFFFF', dark: '#18212B' };

// No picture is decoded twice, and the cache would keep each decoder's buffers alive.
sharp.cache(false);

const fitWithin = (side) => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

/** A background that contrasts with the visible pixels of an RGBA buffer. */
function chooseBackground(pixels) {
  let [luminanceSum, alphaSum] = [0, 0];
  for (let index = 0; index < pixels.length; index += 4) {
    const luminance = 0.299 * pixels[index] + 0.587 * pixels[index + 1] + 0.114 * pixels[index + 2];
    luminanceSum += luminance * pixels[index + 3];
    alphaSum += pixels[index + 3];
  }
  return luminanceSum > LIGHT_LUMINANCE * alphaSum ? BACKGROUNDS.dark : BACKGROUNDS.light;
}

async function flattenAlpha(picture) {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const background = chooseBackground(data);
  return sharp(data, { raw: { width, height, channels } }).flatten({ background });
}

/**
 * Resolves to `{contentType, sizes}`. The caller has checked the picture's format and pixel count.
 */
export async function encodePicture({ bytes, format, hasAlpha }) {
  const options = { limitInputPixels: false, autoOrient: true, failOn: 'error' };
  const resized = sharp(bytes, options).resize(fitWithin(LIMITS.photoSidePx));
  const opaque = hasAlpha ? await flattenAlpha(resized) : resized;
  const full = await opaque.toFormat(format).toBuffer();
  if (format === 'png' && full.length > MAX_PNG_BYTES) {
    return encodePicture({ bytes: full, format: 'jpeg' });
  }
  const thumb = await sharp(full).resize(fitWithin(THUMBNAIL_PX)).toBuffer();
  return { contentType: `image/${format}`, sizes: { full, thumb } };
}

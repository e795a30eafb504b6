import sharp from 'sharp';

/** A plain picture as a sharp pipeline, for tests to finish in the format that they need. */
export const canvas = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const jpeg = (width, height) => canvas(width, height).jpeg().toBuffer();

import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { launchOptions } from './chromium.js';
import { test as base } from './fixtures.js';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOUR = 128;

/** A picture as a grey Y4M video of one frame, which Chromium plays in a loop. */
async function toVideo(picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc(brightness.length / 2, NO_COLOUR),
  ]);
}

/** Tests whose browser has a camera. It sees the last picture given to `holdUp` before it starts. */
export const test = base.extend({
  videoFile: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'askaround-camera-'));
      await provide(path.join(folder, 'view.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoFile }, provide) =>
      provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  holdUp: ({ videoFile }, provide) =>
    provide(async (picture) => {
      // Renamed into place, since a camera that is still closing may have the old file mapped.
      await writeFile(`${videoFile}.next`, await toVideo(picture));
      await rename(`${videoFile}.next`, videoFile);
    }),
});

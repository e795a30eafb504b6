import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { launchOptions } from './chromium.js';
import { test as base } from './fixtures.js';

const [WIDTH, HEIGHT] = [640, 480];
const NEUTRAL_CHROMA = 128;
const BLANK_PICTURE = { create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'grey' } };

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
    Buffer.alloc(brightness.length / 2, NEUTRAL_CHROMA),
  ]);
}

/** Tests whose browser has a camera. It shows the last `setCameraPicture` before it starts. */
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

  // Automatic, because Chromium reports no camera at all while `videoFile` is missing.
  setCameraPicture: [
    async ({ videoFile }, provide) => {
      async function setCameraPicture(picture) {
        // Replaced by a rename, since a camera that is still closing may have the old file mapped.
        await writeFile(`${videoFile}.next`, await toVideo(picture));
        await rename(`${videoFile}.next`, videoFile);
      }
      await setCameraPicture(BLANK_PICTURE);
      await provide(setCameraPicture);
    },
    { auto: true },
  ],
});

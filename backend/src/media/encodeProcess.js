// Entry point of the child process in which encodeQueue.js encodes one large picture.
import { encodePicture } from './encodePicture.js';

process.once('message', async (picture) => {
  const content = await encodePicture(picture).catch(() => null);
  process.send({ content }, () => process.disconnect());
});

import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../core/apiError.js';

// A folder per uploader, so that deleting an account leaves no file behind.
const folderOf = (settings, ownerId) => path.resolve(settings.MEDIA_DIR, ownerId);

const pathOf = (settings, { ownerId, id }, size) =>
  path.join(folderOf(settings, ownerId), `${id}.${size}`);

const unavailable = (cause) => {
  throw new ApiError('storage_unavailable', {}, { cause });
};

export async function writeSizes(settings, file, sizes) {
  const folder = folderOf(settings, file.ownerId);
  await mkdir(folder, { recursive: true, mode: 0o750 }).catch(unavailable);
  for (const [size, bytes] of Object.entries(sizes)) {
    await writeFile(pathOf(settings, file, size), bytes, { flush: true }).catch(unavailable);
  }
}

export const readBytes = (settings, file, size = 'full') =>
  readFile(pathOf(settings, file, size)).catch(unavailable);

export const removeFilesOf = (settings, ownerId) =>
  rm(folderOf(settings, ownerId), { recursive: true, force: true });

import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../core/apiError.js';

const SIZES = ['full', 'thumb'];
const FILE_NAME_PATTERN = /^([0-9a-f-]{36})\.(?:full|thumb)$/;

// A directory per uploader, so that deleting an account leaves no file behind.
const getOwnerDir = (settings, ownerId) => path.resolve(settings.MEDIA_DIR, ownerId);

const getFilePath = (settings, { ownerId, id }, size) =>
  path.join(getOwnerDir(settings, ownerId), `${id}.${size}`);

function throwUnavailable(cause) {
  throw new ApiError('storage_unavailable', {}, { cause });
}

function ignoreMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

export const removeSizes = (settings, file) =>
  Promise.all(SIZES.map((size) => rm(getFilePath(settings, file, size), { force: true })));

/** Writes every size of an upload, or leaves none. */
export async function writeSizes(settings, file, sizes) {
  try {
    await mkdir(getOwnerDir(settings, file.ownerId), { recursive: true, mode: 0o750 });
    for (const [size, bytes] of Object.entries(sizes)) {
      await writeFile(getFilePath(settings, file, size), bytes, { flush: true });
    }
  } catch (cause) {
    // If removal fails too, the cleanup job removes them later as orphans.
    await removeSizes(settings, file).catch(() => {});
    throwUnavailable(cause);
  }
}

export const readBytes = (settings, file, size = 'full') =>
  readFile(getFilePath(settings, file, size)).catch(throwUnavailable);

export const removeOwnerFiles = (settings, ownerId) =>
  rm(getOwnerDir(settings, ownerId), { recursive: true, force: true });

/** `{uploadId, filePath}` for each file in an owner's directory that is named like an upload. */
export async function listOwnerFiles(settings, ownerId) {
  const ownerDir = getOwnerDir(settings, ownerId);
  const names = (await readdir(ownerDir).catch(ignoreMissing)) ?? [];
  return names.flatMap((name) => {
    const uploadId = FILE_NAME_PATTERN.exec(name)?.[1];
    return uploadId ? [{ uploadId, filePath: path.join(ownerDir, name) }] : [];
  });
}

export async function removeFileOlderThan(filePath, cutoffMs) {
  const stats = await stat(filePath).catch(ignoreMissing);
  if (stats?.mtimeMs < cutoffMs) await rm(filePath, { force: true });
}

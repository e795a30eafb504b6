import { createStore, del, get, set } from 'idb-keyval';

// Photos of unsent messages. They go in IndexedDB, since a blob: URL does not survive a reload.
const photoStore = createStore('outbox', 'photos');

const objectUrls = new Map();

export async function saveOutboxPhoto(photoId, uri) {
  const response = await fetch(uri);
  await set(photoId, await response.blob(), photoStore);
}

/** Resolves to a local URI, or to null if the photo is no longer stored. */
export async function getOutboxPhotoUri(photoId) {
  const blob = await get(photoId, photoStore);
  if (!blob) return null;
  if (!objectUrls.has(photoId)) objectUrls.set(photoId, URL.createObjectURL(blob));
  return objectUrls.get(photoId);
}

export async function deleteOutboxPhoto(photoId) {
  URL.revokeObjectURL(objectUrls.get(photoId));
  objectUrls.delete(photoId);
  await del(photoId, photoStore);
}

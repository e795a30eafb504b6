// Photos of unsent messages. They go in Cache Storage, since a blob: URL does not survive a reload.
const openCache = () => caches.open('outbox');
const getCacheKey = (photoId) => `/outbox/${photoId}`;

const objectUrls = new Map();

export async function saveOutboxPhoto(photoId, uri) {
  const blob = await (await fetch(uri)).blob();
  await (await openCache()).put(getCacheKey(photoId), new Response(blob));
}

/** Resolves to a local URI, or to null if the photo is no longer stored. */
export async function getOutboxPhotoUri(photoId) {
  const response = await (await openCache()).match(getCacheKey(photoId));
  if (!response) return null;
  const blob = await response.blob();
  if (!objectUrls.has(photoId)) objectUrls.set(photoId, URL.createObjectURL(blob));
  return objectUrls.get(photoId);
}

export async function deleteOutboxPhoto(photoId) {
  URL.revokeObjectURL(objectUrls.get(photoId));
  objectUrls.delete(photoId);
  await (await openCache()).delete(getCacheKey(photoId));
}

import { deleteOutboxPhoto } from '../services/outboxPhotos';

const listPhotoIds = (outbox) =>
  Object.values(outbox)
    .flatMap(({ queue, drafts }) => [...queue, ...Object.values(drafts)])
    .map(({ photoId }) => photoId)
    .filter(Boolean);

/** Middleware that deletes a stored photo once no draft or queued message refers to it. */
export const outboxPhotoCleanup = (store) => (next) => (action) => {
  const previousOutbox = store.getState().outbox;
  const result = next(action);
  const { outbox } = store.getState();
  if (outbox !== previousOutbox) {
    const photoIds = listPhotoIds(outbox);
    const unusedIds = listPhotoIds(previousOutbox).filter((id) => !photoIds.includes(id));
    for (const photoId of unusedIds) deleteOutboxPhoto(photoId).catch(console.error);
  }
  return result;
};

import { Directory, File, Paths } from 'expo-file-system';

// Photos of unsent messages. They are moved out of the cache directory, which the system may clear,
// and addressed by id, because an app update on iOS changes the document directory's path.
const getDirectory = () => new Directory(Paths.document, 'outbox');
const getFile = (photoId) => new File(getDirectory(), photoId);

export async function saveOutboxPhoto(photoId, uri) {
  getDirectory().create({ idempotent: true });
  await new File(uri).move(getFile(photoId));
}

/** Resolves to a local URI, or to null if the photo is no longer stored. */
export async function getOutboxPhotoUri(photoId) {
  const file = getFile(photoId);
  return file.exists ? file.uri : null;
}

export async function deleteOutboxPhoto(photoId) {
  const file = getFile(photoId);
  if (file.exists) file.delete();
}

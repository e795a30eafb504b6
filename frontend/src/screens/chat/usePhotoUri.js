import { useEffect, useState } from 'react';
import { getOutboxPhotoUri } from '../../services/outboxPhotos';

/** The URI to display for the photo of a draft or message: its local copy, if it has one. */
export function usePhotoUri({ photoId, photoUrl }) {
  const [localPhoto, setLocalPhoto] = useState({});
  useEffect(() => {
    if (photoId) getOutboxPhotoUri(photoId).then((uri) => setLocalPhoto({ photoId, uri }));
  }, [photoId]);
  return photoId && localPhoto.photoId === photoId ? localPhoto.uri : photoUrl;
}

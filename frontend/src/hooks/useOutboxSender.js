import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { messageArrived } from '../services/chatApi';
import { emitWithRetry, retryUntilSettled } from '../services/chatSocket';
import { i18n } from '../services/i18n';
import { useUploadMutation } from '../services/mediaApi';
import { getOutboxPhotoUri } from '../services/outboxPhotos';
import { messageDequeued, queuedMessageUpdated, selectOutbox } from '../store/outboxSlice';
import { useSocket } from './useSocket';

const selectNextMessage = (state) => selectOutbox(state).queue.find(({ refusal }) => !refusal);

async function uploadOutboxPhoto(upload, photoId) {
  const uri = await getOutboxPhotoUri(photoId);
  if (!uri) throw new Error(i18n.t('chat.photoMissing'));
  const { data, error } = await upload({ purpose: 'chat', uri });
  // Waiting for a daily upload limit to reset would hold up every later message.
  if (error) throw Object.assign(new Error(), error, error.status === 429 && { canRetry: false });
  return data;
}

/** Sends queued messages one at a time, which keeps their order. A photo is uploaded first. */
export function useOutboxSender() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const [upload] = useUploadMutation();
  const message = useSelector(selectNextMessage);

  useEffect(() => {
    if (!socket || !message) return undefined;
    const { conversationId, clientId, body, photoId, photoUrl, product } = message;
    const updateMessage = (changes) => dispatch(queuedMessageUpdated({ message, changes }));

    if (photoId && !photoUrl) {
      return retryUntilSettled(
        socket,
        () => uploadOutboxPhoto(upload, photoId),
        ({ url, error }) => updateMessage(error ? { refusal: error.message } : { photoUrl: url }),
      );
    }
    const payload = { conversationId, clientId, body, photoUrl, productId: product?.id };
    return emitWithRetry(socket, 'message:send', payload, ({ message: storedMessage, error }) => {
      if (error) {
        updateMessage({ refusal: error.message });
      } else {
        dispatch(messageArrived(storedMessage));
        dispatch(messageDequeued(message));
      }
    });
  }, [dispatch, socket, upload, message]);
}

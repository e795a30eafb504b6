import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadMutation } from '../services/mediaApi';
import { resizePhoto } from '../services/photos';
import { usePhotoPicker } from './usePhotoPicker';

const IDLE = { busy: false, draft: null, error: null };

/**
 * `pick('camera' | 'library')` gets a photo, resizes it, uploads it and calls `onUploaded(url)`.
 * `busy` is true from the moment it is picked. Once resized it is `draft`, a local URI, until the
 * upload succeeds or `discard` is called. `recovery` is passed to `usePhotoPicker`.
 */
export function usePhotoUpload(purpose, onUploaded, recovery) {
  const { t } = useTranslation();
  const [upload] = useUploadMutation();
  const [state, setState] = useState(IDLE);
  // Resolves to the state in which the attempt under way ends.
  const pendingAttempt = useRef(null);

  async function uploadDraft(draft) {
    setState({ ...IDLE, busy: true, draft });
    const { data, error } = await upload({ purpose, uri: draft });
    if (error) return { ...IDLE, draft, error };
    onUploaded(data.url);
    return IDLE;
  }

  async function resizeAndUpload(asset) {
    setState({ ...IDLE, busy: true });
    const draft = await resizePhoto(asset).catch(() => null);
    if (draft) return uploadDraft(draft);
    return { ...IDLE, error: { message: t('common.photos.unreadable') } };
  }

  async function trackAttempt(attempt) {
    pendingAttempt.current = attempt;
    const result = await attempt;
    pendingAttempt.current = null;
    setState(result);
    return result;
  }

  const pick = usePhotoPicker((asset) => trackAttempt(resizeAndUpload(asset)), recovery);
  const retry = () => pendingAttempt.current ?? trackAttempt(uploadDraft(state.draft));

  /** Waits for the photo under way, or retries a failed upload. Rejects unless it is uploaded. */
  async function flush() {
    if (!pendingAttempt.current && !state.draft) return;
    const { error } = await retry();
    if (error) throw new Error(t('common.photos.unfinished'));
  }

  return { ...state, pick, retry, flush, discard: () => setState(IDLE) };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadMutation } from '../services/mediaApi';
import { pickPhoto } from '../services/photos';
import { useAction } from './useAction';
import { useToast } from './usePrompts';

/**
 * `pick('camera' | 'library')` gets a photo, resizes it, uploads it and calls `onUploaded(url)`.
 * Until that succeeds the photo stays as `draft`, ready for `retry` or `discard`.
 */
export function usePhotoUpload(purpose, onUploaded) {
  const { t } = useTranslation();
  const toast = useToast();
  const [upload] = useUploadMutation();
  const [draft, setDraft] = useState(null);

  const { run, retry, busy, error } = useAction(async (uri) => {
    setDraft(uri);
    const { url } = await upload({ purpose, uri }).unwrap();
    setDraft(null);
    onUploaded(url);
  });

  async function pick(source) {
    const { uri, problem } = await pickPhoto(source);
    if (problem) toast(t(`common.photos.${problem}`));
    if (uri) await run(uri);
  }

  return { pick, draft, busy, error: draft && error, retry, discard: () => setDraft(null) };
}

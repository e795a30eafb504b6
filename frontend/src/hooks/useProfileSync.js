import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileQuery, useUpdateProfileMutation } from '../services/accountApi';
import { useMe } from './useSession';

/** Keeps the stored profile fresh, and tells the server which language to write its mail in. */
export function useProfileSync() {
  const { language } = useTranslation().i18n;
  const { fulfilledTimeStamp } = useProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const isBehind = useMe().language !== language;

  // Each fresh profile is another chance, should the last try have been made offline.
  useEffect(() => {
    if (isBehind) updateProfile({ language });
  }, [isBehind, language, updateProfile, fulfilledTimeStamp]);
}

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/usePrompts';
import { useIsSavedQuery, useSetSavedMutation } from '../../services/flowApi';
import { IconButton } from '../Button';

/** A heart that saves a product or lets it go. A list that knows passes `isSaved`. */
export function SaveButton({ productId, title, isSaved, ...look }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { currentData } = useIsSavedQuery(productId, { skip: isSaved });
  const [setSaved] = useSetSavedMutation();
  const saved = isSaved ?? currentData?.saved;

  const toggle = useAction(async () => {
    const { error } = await setSaved({ productId, saved: !saved });
    if (error) toast(error.message);
  });

  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      label={t(saved ? 'flow.unsave' : 'flow.save', { title })}
      onPress={toggle.run}
      {...look}
    />
  );
}

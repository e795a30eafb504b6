import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useBranchRemovalInfiniteQuery, useRemoveBranchMutation } from '../../services/businessApi';
import { itemsOf } from '../../utils/pages';
import { DeletionSheet } from './DeletionSheet';
import { DependentBoostsNotice } from './DependentBoostsNotice';

function ProductsSoldOnlyHere({ preview }) {
  const { t } = useTranslation();
  const [{ count }] = preview.currentData.pages;
  if (count === 0) return <Text tone="muted">{t('business.removal.harmless')}</Text>;
  return (
    <>
      <Notice tint="gold" icon="eye-off-outline" text={t('business.removal.strands', { count })} />
      <Card>
        {itemsOf(preview.currentData).map(({ id, title }) => (
          <Text key={id} variant="strong">
            {title}
          </Text>
        ))}
        {preview.hasNextPage && (
          <TextButton
            label={t('common.showMore')}
            disabled={preview.isFetching}
            onPress={preview.fetchNextPage}
          />
        )}
      </Card>
    </>
  );
}

/** Removes a branch, but only after showing the products and boosts that depend on it. */
export function RemoveBranchSheet({ branch, onClose }) {
  const { t } = useTranslation();
  const preview = useBranchRemovalInfiniteQuery(branch.id);
  const [remove] = useRemoveBranchMutation();
  const removal = useAction(async () => {
    await remove(branch.id).unwrap();
    onClose();
  });
  return (
    <DeletionSheet
      title={t('business.removal.title', { name: branch.name })}
      confirmLabel={t('business.removal.confirm')}
      action={removal}
      disabled={!preview.currentData}
      onClose={onClose}
    >
      <Text tone="muted">{t('business.removal.effect')}</Text>
      <Loaded query={preview} rows={1}>
        {({ pages }) => (
          <>
            <DependentBoostsNotice boosts={pages[0].boosts} />
            <ProductsSoldOnlyHere preview={preview} />
          </>
        )}
      </Loaded>
    </DeletionSheet>
  );
}

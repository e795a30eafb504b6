import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useBranchRemovalInfiniteQuery, useRemoveBranchMutation } from '../../services/businessApi';
import { itemsOf } from '../../utils/pages';

function Stranded({ preview }) {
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

/** Removes a branch, but only after showing which products would be left with none. */
export function RemoveBranchSheet({ branch, onClose }) {
  const { t } = useTranslation();
  const preview = useBranchRemovalInfiniteQuery(branch.id);
  const [remove] = useRemoveBranchMutation();
  const removal = useAction(async () => {
    await remove(branch.id).unwrap();
    onClose();
  });
  return (
    <Sheet
      title={t('business.removal.title', { name: branch.name })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice {...removal} />
          <Button
            kind="danger"
            label={t('business.removal.confirm')}
            disabled={!preview.currentData}
            busy={removal.busy}
            onPress={removal.run}
          />
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">{t('business.removal.effect')}</Text>
      <Loaded query={preview} rows={1}>
        {() => <Stranded preview={preview} />}
      </Loaded>
    </Sheet>
  );
}

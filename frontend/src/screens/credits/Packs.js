import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { ErrorNotice, FailedSection, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { useCheckout } from '../../hooks/usePurchases';
import { usePacksOnSaleQuery } from '../../services/creditsApi';

function PackList({ packs }) {
  const { t } = useTranslation();
  const { paying, crediting, discardPurchase } = useCheckout();
  const isOwed = Boolean(crediting.error?.canRetry);
  const uncredited = isOwed ? { canRetry: true, message: t('credits.owed') } : crediting.error;
  return (
    <>
      <Menu>
        {packs.map(({ id, credits, price }) => (
          <MenuRow
            key={id}
            title={t('common.credits', { count: credits })}
            icon="add-circle-outline"
            end={<Tag label={price} />}
            label={t('credits.buy', { credits, price })}
            disabled={paying.busy || crediting.busy || isOwed}
            onPress={() => paying.run(id)}
          />
        ))}
      </Menu>
      <ErrorNotice error={paying.error ?? uncredited} retry={crediting.retry} />
      {discardPurchase && (
        <Notice
          tint="gold"
          text={t('credits.discard.notice')}
          action={{ label: t('credits.discard.start'), onPress: discardPurchase }}
        />
      )}
    </>
  );
}

export function Packs() {
  const { t } = useTranslation();
  const { data: packs, error, isFetching, refetch } = usePacksOnSaleQuery();

  function content() {
    if (packs?.length > 0) return <PackList packs={packs} />;
    if (packs) return <Notice tint="grey" text={t('credits.unavailable')} />;
    return error && !isFetching ? (
      <FailedSection error={error} retry={refetch} />
    ) : (
      <Skeleton rows={1} />
    );
  }

  return <Section title={t('credits.topUp')}>{content()}</Section>;
}

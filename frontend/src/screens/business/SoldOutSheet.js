import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/SwitchRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSetSoldOutMutation } from '../../services/businessApi';
import { BranchOptionList } from './BranchOptionList';
import { FindBox } from './FindBox';

function SoldOutSwitch({ productId, branch }) {
  const { t } = useTranslation();
  const [setSoldOut, { originalArgs, isLoading, isSuccess, error }] = useSetSoldOutMutation();
  // Shows the new value at once, and the server's again if the write fails.
  const soldOut = isLoading || isSuccess ? originalArgs.soldOut : branch.soldOut;
  return (
    <>
      <SwitchRow
        title={branch.name}
        detail={t(soldOut ? 'business.soldOut.here' : 'business.soldOut.inStock')}
        value={soldOut}
        onChange={(value) => setSoldOut({ productId, branchId: branch.id, soldOut: value })}
      />
      <ErrorNotice error={error} retry={() => setSoldOut(originalArgs)} />
    </>
  );
}

/** Marks a product sold out, or back in stock, branch by branch. Each switch saves at once. */
export function SoldOutSheet({ product, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [q, setQ] = useState('');
  const { id: productId, businessId, boosted, boostedUntil } = product;
  return (
    <Sheet
      tall
      title={t('business.soldOut.title', { name: product.title })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text variant="small" tone="muted">
        {t('business.soldOut.effect')}
      </Text>
      {boosted && (
        <Notice
          tint="orange"
          icon="flash"
          text={t('business.boostWarning.soldOut', { date: format.dateTime(boostedUntil) })}
        />
      )}
      <FindBox
        label={t('business.branches.find')}
        total={product.branchCount}
        words={q}
        onFind={setQ}
      />
      <BranchOptionList
        filter={{ businessId, productId, includeUnavailable: true, q }}
        renderBranch={(branch) => (
          <SoldOutSwitch key={branch.id} productId={productId} branch={branch} />
        )}
      />
    </Sheet>
  );
}

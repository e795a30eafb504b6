import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerGate } from '../../components/business/OwnerGate';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBranchesNearInfiniteQuery, useBusinessNearQuery } from '../../services/searchApi';
import { BranchRow } from './BranchRow';
import { CloseBranchSheet } from './CloseBranchSheet';
import { FindBox } from './FindBox';
import { RemoveBranchSheet } from './RemoveBranchSheet';

function Branches({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: businessId, name, branchCount } = business;
  const [q, setQ] = useState('');
  const [branchToClose, setBranchToClose] = useState(null);
  const [branchToRemove, setBranchToRemove] = useState(null);
  const branches = useBranchesNearInfiniteQuery({ businessId, q });
  const openForm = useCallback(
    (branchId) => navigation.navigate('BranchForm', { businessId, ...(branchId && { branchId }) }),
    [navigation, businessId],
  );
  return (
    <Screen
      title={t('business.branches.title')}
      subtitle={name}
      scroll={false}
      footer={<Button icon="add" label={t('business.branches.add')} onPress={openForm} />}
    >
      <PagedList
        query={branches}
        header={
          branchCount > 0 && (
            <>
              <Text variant="small" tone="muted">
                {t('business.branches.rule')}
              </Text>
              <FindBox
                label={t('business.branches.find')}
                total={branchCount}
                words={q}
                onFind={setQ}
              />
            </>
          )
        }
        renderItem={({ item }) => (
          <BranchRow
            branch={item}
            onEdit={openForm}
            onEditClosure={setBranchToClose}
            onRemove={setBranchToRemove}
          />
        )}
        empty={
          <EmptyState
            icon="location"
            title={q ? t('business.noMatch', { words: q }) : t('business.branches.empty')}
            text={!q && t('business.branches.needed')}
          />
        }
      />
      {branchToClose && (
        <CloseBranchSheet branch={branchToClose} onClose={() => setBranchToClose(null)} />
      )}
      {branchToRemove && (
        <RemoveBranchSheet branch={branchToRemove} onClose={() => setBranchToRemove(null)} />
      )}
    </Screen>
  );
}

export function BranchesScreen({ route }) {
  const { t } = useTranslation();
  const query = useBusinessNearQuery({ businessId: route.params.businessId });
  return (
    <OwnerGate title={t('business.branches.title')} queries={[query]}>
      {(business) => <Branches business={business} />}
    </OwnerGate>
  );
}

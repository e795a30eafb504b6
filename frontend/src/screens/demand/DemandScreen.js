import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useBusinessId } from '../../hooks/useSession';
import { useUnreadDemand } from '../../hooks/useUnreadDemand';
import { useDemandFeedInfiniteQuery, useMarkDemandReadMutation } from '../../services/demandApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { DemandRow } from './DemandRow';

function NoDemand({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (business?.branchCount !== 0) {
    return (
      <EmptyState icon="megaphone" title={t('demand.none.title')} text={t('demand.none.text')} />
    );
  }
  return (
    <EmptyState icon="location" title={t('demand.noBranch.title')} text={t('demand.noBranch.text')}>
      <Button
        label={t('demand.noBranch.action')}
        onPress={() => navigation.navigate('BranchForm', { businessId: business.id })}
      />
    </EmptyState>
  );
}

function Feed({ businessId }) {
  const { t } = useTranslation();
  const { currentData: business } = useBusinessNearQuery({ businessId });
  const [markRead] = useMarkDemandReadMutation();
  const unread = useUnreadDemand();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && unread > 0) markRead(businessId);
  }, [isFocused, unread, businessId, markRead]);

  return (
    <Screen title={t('common.tabs.Demand')} subtitle={business?.name} scroll={false}>
      <PagedList
        query={useDemandFeedInfiniteQuery(businessId)}
        renderItem={({ item }) => <DemandRow request={item} businessId={businessId} />}
        empty={<NoDemand business={business} />}
      />
    </Screen>
  );
}

export function DemandScreen() {
  const businessId = useBusinessId();
  // The tab draws once more as the person switches back to buying.
  return businessId && <Feed businessId={businessId} />;
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderToggle } from '../../components/HeaderToggle';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useBusinessId } from '../../hooks/useSession';
import { useUnreadDemand } from '../../hooks/useUnreadDemand';
import { useDemandFeedInfiniteQuery, useMarkDemandReadMutation } from '../../services/demandApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { DemandRow } from './DemandRow';
import { SentOffers } from './SentOffers';

const VIEWS = ['requests', 'offers'];
const VISIBLE_ROW_COUNT = 6;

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

function RequestFeed({ businessId, business }) {
  const [markRead] = useMarkDemandReadMutation();
  const unreadCount = useUnreadDemand();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && unreadCount > 0) markRead(businessId);
  }, [isFocused, unreadCount, businessId, markRead]);

  return (
    <PagedList
      query={useDemandFeedInfiniteQuery(businessId)}
      renderItem={({ item }) => <DemandRow request={item} businessId={businessId} />}
      initialNumToRender={VISIBLE_ROW_COUNT}
      empty={<NoDemand business={business} />}
    />
  );
}

function BusinessDemand({ businessId }) {
  const { t } = useTranslation();
  const { currentData: business } = useBusinessNearQuery({ businessId });
  const [view, setView] = useState('requests');
  const options = VIEWS.map((value) => ({ value, label: t(`demand.views.${value}`) }));
  return (
    <Screen
      title={t('common.tabs.Demand')}
      subtitle={business?.name}
      action={
        <HeaderToggle label={t('demand.view')} options={options} value={view} onChange={setView} />
      }
      scroll={false}
      avoidsKeyboard={false}
    >
      {view === 'requests' ? (
        <RequestFeed businessId={businessId} business={business} />
      ) : (
        <SentOffers businessId={businessId} />
      )}
    </Screen>
  );
}

export function DemandScreen() {
  const businessId = useBusinessId();
  // The tab renders once more as the user switches back to buying.
  return businessId && <BusinessDemand businessId={businessId} />;
}

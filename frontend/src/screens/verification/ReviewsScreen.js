import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { useReportsInfiniteQuery } from '../../services/moderationApi';
import { useReviewQueueInfiniteQuery } from '../../services/verificationApi';
import { ReportList } from '../moderation/ReportList';
import { ApplicationCard } from './ApplicationCard';

function ApplicationList({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <ApplicationCard
          application={item}
          onPress={() => navigation.navigate('Review', { applicationId: item.id })}
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          title={t('verification.queue.empty')}
          text={t('verification.queue.emptyText')}
        />
      }
    />
  );
}

/** "Reports (3)", or "Reports (20+)" when `query` has more pages. */
function appendCount(label, query) {
  const { items = [], nextCursor } = query.currentData?.pages[0] ?? {};
  return items.length > 0 ? `${label} (${items.length}${nextCursor ? '+' : ''})` : label;
}

export function ReviewsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('applications');
  const applications = useReviewQueueInfiniteQuery();
  const openReports = useReportsInfiniteQuery('open');
  const closedReports = useReportsInfiniteQuery('closed', { skip: tab !== 'closed' });
  const title = t('verification.queue.title');
  const tabs = [
    {
      value: 'applications',
      label: appendCount(t('verification.queue.tabs.applications'), applications),
    },
    { value: 'open', label: appendCount(t('verification.queue.tabs.open'), openReports) },
    { value: 'closed', label: t('verification.queue.tabs.closed') },
  ];
  return (
    <Screen title={title} scroll={false}>
      <View style={styles.tabs}>
        <ChipGroup label={title} options={tabs} value={tab} onChange={setTab} />
      </View>
      {tab === 'applications' && <ApplicationList query={applications} />}
      {tab === 'open' && <ReportList query={openReports} status={tab} />}
      {tab === 'closed' && <ReportList query={closedReports} status={tab} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: space.md, paddingHorizontal: space.lg },
});

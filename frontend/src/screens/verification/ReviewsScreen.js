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
import { ReportCard } from '../moderation/ReportCard';
import { ApplicationCard } from './ApplicationCard';

/** "Reports (3)", or "Reports (20+)" when `query` has more pages. */
function appendCount(label, query) {
  const { items = [], nextCursor } = query.currentData?.pages[0] ?? {};
  return items.length > 0 ? `${label} (${items.length}${nextCursor ? '+' : ''})` : label;
}

export function ReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('applications');
  const queries = {
    applications: useReviewQueueInfiniteQuery(),
    open: useReportsInfiniteQuery('open'),
    closed: useReportsInfiniteQuery('closed', { skip: tab !== 'closed' }),
  };
  const title = t('verification.queue.title');
  const tabs = [
    {
      value: 'applications',
      label: appendCount(t('verification.queue.tabs.applications'), queries.applications),
    },
    { value: 'open', label: appendCount(t('verification.queue.tabs.open'), queries.open) },
    { value: 'closed', label: t('verification.queue.tabs.closed') },
  ];
  const isApplicationsTab = tab === 'applications';
  const wordingPrefix = isApplicationsTab ? 'verification.queue' : `moderation.queue.${tab}`;

  const renderApplication = ({ item }) => (
    <ApplicationCard
      application={item}
      onPress={() => navigation.navigate('Review', { applicationId: item.id })}
    />
  );
  const renderReport = ({ item }) => (
    <ReportCard
      report={item}
      onPress={() => navigation.navigate('Report', { reportId: item.id })}
    />
  );

  return (
    <Screen title={title} scroll={false}>
      <View style={styles.tabs}>
        <ChipGroup label={title} options={tabs} value={tab} onChange={setTab} />
      </View>
      <PagedList
        key={tab}
        query={queries[tab]}
        renderItem={isApplicationsTab ? renderApplication : renderReport}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t(`${wordingPrefix}.empty`)}
            text={t(`${wordingPrefix}.emptyText`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: space.md, paddingHorizontal: space.lg },
});

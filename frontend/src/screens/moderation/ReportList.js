import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ReportCard } from './ReportCard';

/** The reports of `query`, whose `status` is "open" or "closed". */
export function ReportList({ query, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <ReportCard
          report={item}
          onPress={() => navigation.navigate('Report', { reportId: item.id })}
        />
      )}
      empty={
        <EmptyState
          icon="flag"
          title={t(`moderation.queue.${status}.empty`)}
          text={t(`moderation.queue.${status}.emptyText`)}
        />
      }
    />
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useReviewQueueInfiniteQuery } from '../../services/verificationApi';
import { ApplicationCard } from './ApplicationCard';

export function ReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const queue = useReviewQueueInfiniteQuery();
  return (
    <Screen title={t('verification.queue.title')} scroll={false}>
      <PagedList
        query={queue}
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
    </Screen>
  );
}

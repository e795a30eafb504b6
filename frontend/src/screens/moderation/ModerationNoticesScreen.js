import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useModerationNoticesInfiniteQuery } from '../../services/moderationApi';
import { DecisionCard } from './DecisionCard';

/** What staff have decided about the signed-in person, and why. */
export function ModerationNoticesScreen() {
  const { t } = useTranslation();
  const query = useModerationNoticesInfiniteQuery();
  return (
    <Screen title={t('moderation.notices.title')} scroll={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <DecisionCard decision={item} />}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title={t('moderation.notices.empty')}
            text={t('moderation.notices.emptyText')}
          />
        }
      />
    </Screen>
  );
}

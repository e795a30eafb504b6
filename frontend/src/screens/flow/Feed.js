import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, FailedState } from '../../components/EmptyState';
import { useProductEvents } from '../../hooks/useProductEvents';
import { useMyBusinessesQuery } from '../../services/businessApi';
import { useFlowInfiniteQuery } from '../../services/flowApi';
import { itemsOf } from '../../utils/pages';
import { FlowCard, FlowSkeleton } from './FlowCard';
import { Pager } from './Pager';

const PREFETCH_THRESHOLD = 6;
const END_PAGE = {};

function FeedEnd({ isEmpty, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = isEmpty ? 'empty' : 'end';
  return (
    <EmptyState
      icon={isEmpty ? 'albums' : 'checkmark-done'}
      title={t(`flow.${state}.title`)}
      text={t(`flow.${state}.text`)}
    >
      <Button label={t('flow.postRequest')} onPress={() => navigation.navigate('NewRequest')} />
      {!isEmpty && <Button kind="secondary" label={t('flow.startAgain')} onPress={onRestart} />}
    </EmptyState>
  );
}

/** The cards around `origin`, then one more page that says why there are no others. */
export function Feed({ origin, run, onRestart }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useFlowInfiniteQuery({ origin, run });
  const [requestedIndex, setIndex] = useState(0);
  const cards = useMemo(() => [...itemsOf(currentData), END_PAGE], [currentData]);
  // A refetch can return fewer cards.
  const index = Math.min(requestedIndex, cards.length - 1);

  const { data: ownBusinesses } = useMyBusinessesQuery();
  const isOwn = (card) => ownBusinesses?.items.some(({ id }) => id === card.business.id) ?? false;

  const { recordImpression } = useProductEvents();
  const productId = cards[index].id;
  useFocusEffect(
    useCallback(() => {
      if (productId) recordImpression(productId);
    }, [recordImpression, productId]),
  );

  const shouldFetchMore =
    hasNextPage && !isFetching && !error && cards.length - index <= PREFETCH_THRESHOLD;
  useEffect(() => {
    if (shouldFetchMore) fetchNextPage();
  }, [shouldFetchMore, fetchNextPage]);

  function renderEndPage() {
    if (currentData && !hasNextPage) {
      return <FeedEnd isEmpty={cards.length === 1} onRestart={onRestart} />;
    }
    if (!error || isFetching) return <FlowSkeleton />;
    return <FailedState error={error} retry={currentData ? fetchNextPage : refetch} />;
  }

  if (cards.length === 1) return renderEndPage();
  return (
    <Pager
      data={cards}
      index={index}
      onIndexChange={setIndex}
      renderPage={(card) =>
        card === END_PAGE ? renderEndPage() : <FlowCard row={card} isOwn={isOwn(card)} />
      }
    />
  );
}

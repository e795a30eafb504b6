import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, FailedState } from '../../components/EmptyState';
import { useFlowInfiniteQuery } from '../../services/flowApi';
import { itemsOf } from '../../utils/pages';
import { FlowCard, FlowSkeleton } from './FlowCard';
import { Pager } from './Pager';

const CARDS_IN_HAND = 6;
const END = {};

function NothingMore({ isEmpty, onRestart }) {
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
  const [index, setIndex] = useState(0);
  const cards = useMemo(() => [...itemsOf(currentData), END], [currentData]);

  const wantsMore = hasNextPage && !isFetching && !error && cards.length - index <= CARDS_IN_HAND;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, fetchNextPage]);

  function afterCards() {
    if (currentData && !hasNextPage) {
      return <NothingMore isEmpty={cards.length === 1} onRestart={onRestart} />;
    }
    if (!error || isFetching) return <FlowSkeleton />;
    return <FailedState error={error} retry={currentData ? fetchNextPage : refetch} />;
  }

  if (cards.length === 1) return afterCards();
  return (
    <Pager
      data={cards}
      index={Math.min(index, cards.length - 1)}
      onIndexChange={setIndex}
      renderPage={(card) => (card === END ? afterCards() : <FlowCard row={card} />)}
    />
  );
}

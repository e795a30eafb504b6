import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { Screen } from '../../../components/Screen';
import { useLatch } from '../../../hooks/useLatch';
import { IsPreloadedContext } from './IsPreloadedContext';
import { ResultsBody } from './ResultsBody';
import { ResultsHeader } from './ResultsHeader';

// Renders once. Each part reads the params or the query that it needs.
const ResultsLayout = memo(function ResultsLayout() {
  return (
    <Screen header={<ResultsHeader />} scroll={false}>
      <ResultsBody />
    </Screen>
  );
});

export function ResultsScreen() {
  const hasOpened = useLatch(useIsFocused());
  return (
    <IsPreloadedContext value={!hasOpened}>
      <ResultsLayout />
    </IsPreloadedContext>
  );
}

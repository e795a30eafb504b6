import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { Screen } from '../../../components/Screen';
import { useLatch } from '../../../hooks/useLatch';
import { ResultsBody } from './ResultsBody';
import { ResultsHeader } from './ResultsHeader';

// The query lives in the body, so that its state changes don't re-render the header.
const Results = memo(function Results({ isPreloaded }) {
  return (
    <Screen header={<ResultsHeader isPreloaded={isPreloaded} />} scroll={false}>
      <ResultsBody isPreloaded={isPreloaded} />
    </Screen>
  );
});

/** While Home has only preloaded it, this screen sends no search and doesn't take the keyboard. */
export function ResultsScreen() {
  const hasOpened = useLatch(useIsFocused());
  return <Results isPreloaded={!hasOpened} />;
}

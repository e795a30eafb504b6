import { Screen } from '../../../components/Screen';
import { ResultsBody } from './ResultsBody';
import { ResultsHeader } from './ResultsHeader';

// The query lives in the body, so that its state changes don't re-render the header.
export function ResultsScreen() {
  return (
    <Screen header={<ResultsHeader />} scroll={false}>
      <ResultsBody />
    </Screen>
  );
}

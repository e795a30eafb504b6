import { Screen } from '../../../components/Screen';
import { RequestsStrip } from '../../../components/requests/RequestsStrip';
import { CategoryGrid } from './CategoryGrid';
import { HomeHeader } from './HomeHeader';
import { NearbySellers } from './NearbySellers';
import { useResultsPreload } from './useResultsPreload';

export function HomeScreen() {
  useResultsPreload();
  return (
    <Screen header={<HomeHeader />} scroll={false} avoidsKeyboard={false}>
      <NearbySellers>
        <CategoryGrid />
        <RequestsStrip />
      </NearbySellers>
    </Screen>
  );
}

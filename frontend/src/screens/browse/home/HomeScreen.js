import { Screen } from '../../../components/Screen';
import { RequestsStrip } from '../../../components/requests/RequestsStrip';
import { CategoryGrid } from './CategoryGrid';
import { HomeHeader } from './HomeHeader';
import { NearbySellers } from './NearbySellers';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />} scroll={false}>
      <NearbySellers>
        <CategoryGrid />
        <RequestsStrip />
      </NearbySellers>
    </Screen>
  );
}

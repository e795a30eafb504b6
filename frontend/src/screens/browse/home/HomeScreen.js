import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { MovedNotice } from '../../../components/position/MovedNotice';
import { PositionNeeded } from '../../../components/position/PositionNeeded';
import { RequestsStrip } from '../../../components/requests/RequestsStrip';
import { ResultRow } from '../../../components/results/ResultRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { usePosition } from '../../../hooks/usePosition';
import { useSearch } from '../../../hooks/useSearch';
import { SavedNotice } from '../SavedNotice';
import { WayOn } from '../WayOn';
import { CategoryGrid } from './CategoryGrid';
import { HomeHeader } from './HomeHeader';

const NEAREST_SELLERS = { ...SEARCH_DEFAULTS, type: 'businesses', limit: 8 };
const FRESH_FOR_MS = 60_000;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { status } = usePosition();
  const sellers = useSearch(NEAREST_SELLERS, { pinned: true });
  const seeAll = (radiusKm) => navigation.navigate('Results', { type: 'businesses', radiusKm });
  const list = useRef(null);
  useScrollToTop(list);

  // This tab stays open for as long as the app does.
  const onReturn = useEffectEvent(() => {
    if (Date.now() - sellers.startedTimeStamp > FRESH_FOR_MS) sellers.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => onReturn()), [navigation]);

  return (
    <Screen header={<HomeHeader />} scroll={false}>
      <PagedList
        ref={list}
        query={{ ...sellers, hasNextPage: false }}
        renderItem={({ item }) => <ResultRow row={item} />}
        header={
          <Stack gap="lg">
            <CategoryGrid />
            <RequestsStrip />
            <Section
              title={t('browse.sellersNear')}
              action={<TextButton label={t('common.seeAll')} onPress={seeAll} />}
            >
              <MovedNotice />
              {sellers.saved && <SavedNotice saved={sellers.saved} />}
            </Section>
          </Stack>
        }
        waiting={status === 'needed' && <PositionNeeded />}
        empty={
          <WayOn
            isEmpty
            search={NEAREST_SELLERS}
            wider={sellers.currentData?.pages[0].wider}
            onWiden={seeAll}
          />
        }
      />
    </Screen>
  );
}

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { MovedNotice } from '../../../components/position/MovedNotice';
import { PositionNeeded } from '../../../components/position/PositionNeeded';
import { ResultRow } from '../../../components/results/ResultRow';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { NEARBY_SELLERS } from '../../../store/nearbySellers';
import { getWiderMatch } from '../../../utils/searchPages';
import { SavedNotice } from '../SavedNotice';
import { NoResults } from '../SearchFallbackActions';
import { useNearbySellers } from './useNearbySellers';

// What a phone shows between the categories and the tab bar.
const VISIBLE_ROW_COUNT = 2;

const renderSeller = ({ item }) => <ResultRow row={item} />;

/** Marks a placeholder. It always takes one line, so that rows don't move when the reply arrives. */
function Caption({ isPlaceholder }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant="small" tone="muted" lines={1} style={styles.caption}>
      {isPlaceholder
        ? t('browse.updating')
        : t('browse.within', { radius: format.distance(NEARBY_SELLERS.radiusKm * 1000) })}
    </Text>
  );
}

/** Home's list. Its children scroll above the sellers, and don't re-render with the query. */
export function NearbySellers({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sellers = useNearbySellers();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openAllSellers = (radiusKm) =>
    navigation.navigate('Results', { type: 'businesses', radiusKm });

  return (
    <PagedList
      ref={listRef}
      query={sellers}
      renderItem={renderSeller}
      initialNumToRender={VISIBLE_ROW_COUNT}
      // Rows are mounted only half a viewport ahead, which shortens the work after a start.
      windowSize={2}
      header={
        <Stack gap="lg">
          {children}
          <Section
            title={t('browse.sellersNear')}
            action={<TextButton label={t('common.seeAll')} onPress={openAllSellers} />}
          >
            <Caption isPlaceholder={Boolean(sellers.placeholder)} />
            <MovedNotice position={sellers.position} />
            {sellers.saved && <SavedNotice saved={sellers.saved} />}
          </Section>
        </Stack>
      }
      waiting={sellers.position.status === 'needed' ? <PositionNeeded /> : <Skeleton rows={2} />}
      empty={
        <NoResults
          search={NEARBY_SELLERS}
          wider={getWiderMatch(sellers.currentData)}
          onWiden={openAllSellers}
        >
          <TextButton
            icon="storefront-outline"
            label={t('browse.listBusiness')}
            onPress={() => navigation.navigate('BusinessForm')}
          />
        </NoResults>
      }
    />
  );
}

const styles = StyleSheet.create({ caption: { marginTop: -space.sm, marginBottom: -space.xs } });

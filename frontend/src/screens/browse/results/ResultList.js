import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { TextButton } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { PositionNeeded } from '../../../components/position/PositionNeeded';
import { ResultRow } from '../../../components/results/ResultRow';
import { Skeleton } from '../../../components/Skeleton';
import { space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useImpressionTracking } from '../../../hooks/useProductEvents';
import { makeStyles } from '../../../hooks/useTheme';
import { itemsOf } from '../../../utils/pages';
import { getRowRoute } from '../../../utils/results';
import { BandHeading, RelatedHeading } from '../ResultHeadings';

/**
 * Counts how often one search's rows have replaced another's. Those rows get a new list, which starts
 * at the top and renders one viewport first.
 */
function useListRevision({ currentData, listKey }) {
  const [shown, setShown] = useState({ listKey: null, revision: 0 });
  if (currentData && shown.listKey !== listKey) {
    setShown({ listKey, revision: shown.listKey ? shown.revision + 1 : 0 });
  }
  return shown.revision;
}

/**
 * The matches of a `useSearch` query under their band headings, then `aboveRelated` and the related
 * rows. Other props go to the PagedList.
 */
export function ResultList({ query, aboveRelated, onMoreFromSeller, ...listProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const impressionTracking = useImpressionTracking();
  const listRef = useRef(null);
  const [highlightedRow, setHighlightedRow] = useState(null);

  const data = query.latestData;
  const rows = useMemo(() => itemsOf(data), [data]);
  const closest = data?.pages[0].closest;

  const listRevision = useListRevision(query);

  // Behind many boosts, the row may be too far down to have been loaded or measured.
  const openClosest = () => navigation.navigate(...getRowRoute(closest));

  function scrollToClosest() {
    const index = rows.findIndex((row) => row.id === closest.id);
    if (index < 0) return openClosest();
    setHighlightedRow(rows[index]);
    listRef.current.scrollToIndex({ index, viewPosition: 0.3 });
  }

  function renderHeading(row, previousRow) {
    if (row.related) {
      if (previousRow?.related) return null;
      return (
        <>
          <View style={styles.aboveRelated}>{aboveRelated}</View>
          <RelatedHeading />
        </>
      );
    }
    if (row.band === previousRow?.band) return null;
    return (
      <BandHeading band={row.band}>
        {!previousRow && closest?.distanceM < row.distanceM && (
          <TextButton
            label={t('browse.closest', { distance: format.distance(closest.distanceM) })}
            iconAfter="arrow-down"
            onPress={scrollToClosest}
          />
        )}
      </BandHeading>
    );
  }

  const renderItem = ({ item: row, index }) => (
    <>
      {renderHeading(row, rows[index - 1])}
      <ResultRow
        row={row}
        onMore={onMoreFromSeller}
        style={row === highlightedRow && styles.highlighted}
      />
    </>
  );

  return (
    <PagedList
      key={listRevision}
      ref={listRef}
      testID="results"
      query={query}
      items={rows}
      renderItem={renderItem}
      waiting={query.position.status === 'needed' ? <PositionNeeded /> : <Skeleton />}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      onScrollBeginDrag={Keyboard.dismiss}
      onScrollToIndexFailed={openClosest}
      style={data !== query.currentData && styles.outdated}
      contentContainerStyle={styles.content}
      {...impressionTracking}
      {...listProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  aboveRelated: { marginBottom: space.md },
  highlighted: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.accent },
  outdated: { opacity: 0.6 },
}));

import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { ResultRow } from '../../../components/results/ResultRow';
import { space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { makeStyles } from '../../../hooks/useTheme';
import { itemsOf } from '../../../utils/pages';
import { destinationOf } from '../../../utils/results';
import { BandHeading } from './BandHeading';

/** The rows of a search under their band headings. Other props go to the PagedList. */
export function ResultList({ query, ...rest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const list = useRef(null);
  const [marked, setMarked] = useState(null);

  // The rows of the last search stay until the next arrive, so that typing doesn't flicker.
  const isOutdated = !query.currentData && query.isFetching;
  const data = isOutdated ? query.data : query.currentData;
  const rows = useMemo(() => itemsOf(data), [data]);
  const closest = data?.pages[0].closest;

  // New results get a new list, which starts at the top and draws one screenful before the rest.
  const firstPageKey = data?.pages[0].items.map((row) => row.id).join();

  // Reads the search when tapped, or every row would be drawn again at each pause in typing.
  const openSeller = useCallback(
    ({ id: businessId }) => {
      const { params } = navigation.getState().routes.at(-1);
      navigation.push('Results', { ...params, businessId });
    },
    [navigation],
  );

  // Behind many boosts, the row may be too far down to have been drawn.
  const openClosest = () => navigation.navigate(...destinationOf(closest));

  function showClosest() {
    const index = rows.findIndex((row) => row.id === closest.id);
    if (index < 0) return openClosest();
    setMarked(rows[index]);
    list.current.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const renderItem = ({ item: row, index }) => (
    <>
      {row.band !== rows[index - 1]?.band && (
        <BandHeading band={row.band}>
          {index === 0 && closest.distanceM < row.distanceM && (
            <TextButton
              label={t('browse.closest', { distance: format.distance(closest.distanceM) })}
              iconAfter="arrow-down"
              onPress={showClosest}
            />
          )}
        </BandHeading>
      )}
      <ResultRow row={row} onMore={openSeller} style={row === marked && styles.marked} />
    </>
  );

  return (
    <PagedList
      key={firstPageKey}
      ref={list}
      testID="results"
      query={query}
      items={rows}
      renderItem={renderItem}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      windowSize={5}
      onScrollToIndexFailed={openClosest}
      style={isOutdated && styles.outdated}
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  marked: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.accent },
  outdated: { opacity: 0.6 },
}));

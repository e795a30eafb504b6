import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { TextButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { ResultsMap } from '../../../components/map/ResultsMap';
import { ErrorNotice } from '../../../components/Notice';
import { ResultRow } from '../../../components/results/ResultRow';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';
import { useProductEvents } from '../../../hooks/useProductEvents';
import { mapAreaChosen } from '../../../store/positionSlice';
import { isItem } from '../../../utils/results';
import { getMatches, hasMoreMatches } from '../../../utils/searchPages';

function MapCard({ row }) {
  const { recordImpression } = useProductEvents();
  const productId = isItem(row) ? row.id : null;
  useEffect(() => {
    if (productId) recordImpression(productId);
  }, [recordImpression, productId]);
  return <ResultRow row={row} />;
}

/** The loaded matches as pins, with a button to load more. Related rows get no pin. */
export function ResultMapView({ query, notices }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { latestData, hasNextPage, fetchNextPage, isFetching, saved, position } = query;
  const rows = useMemo(() => getMatches(latestData), [latestData]);
  return (
    <>
      <Stack gap="xs" style={styles.above}>
        {notices}
        <ErrorNotice
          error={!isFetching && query.error}
          retry={query.isFetchNextPageError ? fetchNextPage : query.refetch}
        />
        {hasNextPage && hasMoreMatches(latestData) && (
          <Row spread style={styles.more}>
            <Text variant="small" tone="muted">
              {t('browse.onMap', { count: rows.length })}
            </Text>
            <TextButton
              label={t('common.showMore')}
              disabled={isFetching}
              onPress={fetchNextPage}
            />
          </Row>
        )}
      </Stack>
      <ResultsMap
        origin={saved?.origin ?? position.origin}
        rows={rows}
        renderCard={(row) => <MapCard row={row} />}
        onSearchArea={(point) => dispatch(mapAreaChosen(point))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  more: { marginVertical: -space.sm },
});

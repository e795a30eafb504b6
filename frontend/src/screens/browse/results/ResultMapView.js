import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { ResultsMap } from '../../../components/map/ResultsMap';
import { ErrorNotice } from '../../../components/Notice';
import { ResultRow } from '../../../components/results/ResultRow';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';
import { itemsOf } from '../../../utils/pages';

/** The pages that the list has loaded, as pins, with a way to load more. */
export function ResultMapView({ query, notices }) {
  const { t } = useTranslation();
  const { currentData, hasNextPage, fetchNextPage, isFetching, saved, origin } = query;
  const rows = useMemo(() => itemsOf(currentData), [currentData]);
  return (
    <>
      <Stack gap="xs" style={styles.above}>
        {notices}
        <ErrorNotice
          error={!isFetching && query.error}
          retry={query.isFetchNextPageError ? fetchNextPage : query.refetch}
        />
        {hasNextPage && (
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
        origin={saved?.origin ?? origin}
        rows={rows}
        renderCard={(row) => <ResultRow row={row} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  more: { marginVertical: -space.sm },
});

import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { itemsOf } from '../utils/pages';
import { FailedState } from './EmptyState';
import { Stack } from './Layout';
import { ErrorNotice } from './Notice';
import { Skeleton } from './Skeleton';

// FlatList passes it new props at each render, and it uses none of them.
const Gap = memo(
  function Gap() {
    return <View style={styles.gap} />;
  },
  () => true,
);

/**
 * A list over a paged query, with its loading, `empty`, error and next-page states. `header` stays
 * above the rows and `end` follows the last page. `waiting` replaces the skeleton, and `items` the
 * query's own rows.
 */
export function PagedList({ query, items, header, waiting, empty, end, style, ...list }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPulled, setPulled] = useState(false);
  const { currentData, isFetching, hasNextPage, fetchNextPage, isFetchNextPageError, refetch } =
    query;
  const rows = useMemo(() => items ?? itemsOf(currentData), [items, currentData]);
  const error = isFetching ? undefined : query.error;
  const reloadError = rows.length > 0 && !isFetchNextPageError && error;

  async function pull() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  function inPlaceOfRows() {
    if (error) return <FailedState error={error} retry={refetch} />;
    return currentData ? empty : waiting || <Skeleton />;
  }

  function afterRows() {
    if (error) return isFetchNextPageError && <ErrorNotice error={error} retry={fetchNextPage} />;
    if (!hasNextPage) return end;
    if (!isFetching) return null;
    return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.accent} />;
  }

  return (
    <View style={[styles.frame, style]}>
      <FlatList
        data={rows}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          header || reloadError ? (
            <Stack style={styles.header}>
              {header}
              <ErrorNotice error={reloadError} retry={refetch} />
            </Stack>
          ) : null
        }
        ListEmptyComponent={<Stack style={styles.empty}>{inPlaceOfRows()}</Stack>}
        ListFooterComponent={
          rows.length > 0 ? <View style={styles.footer}>{afterRows()}</View> : null
        }
        refreshing={isPulled}
        onRefresh={pull}
        // In viewports of mounted rows. The default is 21.
        windowSize={5}
        onEndReachedThreshold={2}
        // Left unset while it can't be acted on, since FlatList reports each end only once.
        onEndReached={hasNextPage && !isFetching && !error ? () => fetchNextPage() : undefined}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg },
  gap: { height: space.sm + 2 },
  header: { marginBottom: space.md },
  empty: { flexGrow: 1 },
  footer: { paddingTop: space.lg },
});

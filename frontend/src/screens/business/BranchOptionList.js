import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { useBranchesNearInfiniteQuery } from '../../services/searchApi';

/** The branches that match `filter`, as divided rows that fill a `tall` Sheet. */
export function BranchOptionList({ filter, renderBranch }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBranchesNearInfiniteQuery(filter)}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => renderBranch(item)}
      empty={<EmptyState icon="search" title={t('business.noMatch', { words: filter.q })} />}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });

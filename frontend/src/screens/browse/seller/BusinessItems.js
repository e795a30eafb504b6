import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { PositionNeeded } from '../../../components/position/PositionNeeded';
import { ResultRow } from '../../../components/results/ResultRow';
import { useFormat } from '../../../hooks/useFormat';
import { useImpressionTracking } from '../../../hooks/useProductEvents';
import { itemsOf } from '../../../utils/pages';
import { RelatedHeading } from '../ResultHeadings';
import { SavedNotice } from '../SavedNotice';

/** Switches a business's items between those of `branch` and those of every branch. */
export function BranchScopeChips({ branch, isEveryBranch, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('browse.business.items')}
      options={[
        { value: false, label: t('browse.business.itemsAt', { branch: branch.name }) },
        { value: true, label: t('browse.business.everyBranch') },
      ]}
      value={isEveryBranch}
      onChange={onChange}
    />
  );
}

function NoItems({ search: { q, branchId, radiusKm } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radius = useFormat().distance(radiusKm * 1000);
  if (q) {
    return (
      <EmptyState
        icon="search"
        title={t('browse.business.noMatch')}
        text={t('browse.business.noMatchText')}
      >
        <Button
          kind="secondary"
          label={t('browse.business.searchEverywhere')}
          onPress={() => navigation.push('Results', { q })}
        />
      </EmptyState>
    );
  }
  const key = branchId ? 'browse.business.nothingAtBranch' : 'browse.business.nothing';
  return <EmptyState icon="pricetags" title={t(key)} text={t(`${key}Text`, { radius })} />;
}

/** The rows of `query`, a `search` within one business. Its children scroll above them. */
export function BusinessItems({ search, query, children }) {
  const { t } = useTranslation();
  const impressionTracking = useImpressionTracking();
  const rows = useMemo(() => itemsOf(query.latestData), [query.latestData]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search.q]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={rows}
      header={
        <>
          {children}
          {query.saved && <SavedNotice saved={query.saved} />}
          {rows[0]?.related && <Notice role="status" text={t('browse.onlyRelated')} />}
        </>
      }
      renderItem={({ item: row, index }) => (
        <>
          {row.related && !rows[index - 1]?.related && <RelatedHeading />}
          <ResultRow row={row} />
        </>
      )}
      waiting={query.position.status === 'needed' && <PositionNeeded />}
      empty={<NoItems search={search} />}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      onScrollBeginDrag={Keyboard.dismiss}
      {...impressionTracking}
    />
  );
}

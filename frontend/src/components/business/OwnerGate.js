import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';

/**
 * Stands in for an owner's screen until its `queries` have loaded, then draws `children` with
 * their data. A skipped query gives undefined. A later failure never takes a form away.
 */
export function OwnerGate({ title, queries, children }) {
  const { t } = useTranslation();
  const awaited = queries.find((query) => !query.isUninitialized && !query.currentData);
  const loaded = queries.map((query) => query.currentData);
  const isAnothers = loaded.some((thing) => thing?.isOwn === false);
  if (!awaited && !isAnothers) return children(...loaded);
  return (
    <Screen title={title}>
      {isAnothers ? (
        <EmptyState icon="lock-closed" tint="grey" title={t('business.notYours')} />
      ) : (
        <Loaded query={awaited} />
      )}
    </Screen>
  );
}

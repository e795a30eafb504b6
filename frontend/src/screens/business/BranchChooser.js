import difference from 'lodash/difference';
import union from 'lodash/union';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Divider, Row } from '../../components/Layout';
import { MenuRow } from '../../components/Menu';
import { ErrorNotice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useLazyBranchIdsQuery } from '../../services/businessApi';
import { useBranchesNearInfiniteQuery } from '../../services/searchApi';
import { FindBox } from './FindBox';

function Choice({ branch, isChosen, onChange }) {
  const box = isChosen
    ? { name: 'checkbox', tone: 'accent' }
    : { name: 'square-outline', tone: 'muted' };
  return (
    <MenuRow
      role="checkbox"
      aria-checked={isChosen}
      title={branch.name}
      detail={branch.address}
      arrow={false}
      end={<Icon size={24} {...box} />}
      onPress={() => onChange([branch.id], !isChosen)}
    />
  );
}

/** Ticks branches one by one, or every match of a search at once, loaded or not. */
export function BranchChooser({ title, business, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const matching = { businessId: business.id, q };
  const branches = useBranchesNearInfiniteQuery(matching);
  const [fetchIds] = useLazyBranchIdsQuery();
  const chosen = useMemo(() => new Set(value), [value]);

  const tick = (ids, isOn) => onChange((isOn ? union : difference)(value, ids));
  const all = useAction(async (isOn) => tick((await fetchIds(matching).unwrap()).ids, isOn));
  const scope = q ? 'matches' : 'all';

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} busy={all.busy} onPress={onClose} />}
    >
      <FindBox
        label={t('business.branches.find')}
        total={business.branchCount}
        words={q}
        onFind={setQ}
      />
      <Row spread>
        <TextButton label={t(`business.soldAt.select.${scope}`)} onPress={() => all.run(true)} />
        <TextButton label={t(`business.soldAt.clear.${scope}`)} onPress={() => all.run(false)} />
      </Row>
      <ErrorNotice {...all} />
      <PagedList
        query={branches}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <Choice branch={item} isChosen={chosen.has(item.id)} onChange={tick} />
        )}
        empty={<EmptyState icon="search" title={t('business.noMatch', { words: q })} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });

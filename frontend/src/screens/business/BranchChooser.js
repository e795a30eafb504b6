import difference from 'lodash/difference';
import union from 'lodash/union';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { MenuRow } from '../../components/Menu';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useLazyBranchIdsQuery } from '../../services/businessApi';
import { BranchOptionList } from './BranchOptionList';
import { FindBox } from './FindBox';

function BranchCheckbox({ branch, isChosen, onChange }) {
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

/** Selects branches one by one, or every match of a search at once, loaded or not. */
export function BranchChooser({ title, business, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const filter = { businessId: business.id, q };
  const [fetchIds] = useLazyBranchIdsQuery();
  const chosenIds = useMemo(() => new Set(value), [value]);

  const setChosen = (ids, isOn) => onChange((isOn ? union : difference)(value, ids));
  const bulkSelection = useAction(async (isOn) =>
    setChosen((await fetchIds(filter).unwrap()).ids, isOn),
  );
  const scope = q ? 'matches' : 'all';

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} busy={bulkSelection.busy} onPress={onClose} />}
    >
      <FindBox
        label={t('business.branches.find')}
        total={business.branchCount}
        words={q}
        onFind={setQ}
      />
      <Row spread>
        <TextButton
          label={t(`business.soldAt.select.${scope}`)}
          onPress={() => bulkSelection.run(true)}
        />
        <TextButton
          label={t(`business.soldAt.clear.${scope}`)}
          onPress={() => bulkSelection.run(false)}
        />
      </Row>
      <ErrorNotice {...bulkSelection} />
      <BranchOptionList
        filter={filter}
        renderBranch={(branch) => (
          <BranchCheckbox
            branch={branch}
            isChosen={chosenIds.has(branch.id)}
            onChange={setChosen}
          />
        )}
      />
    </Sheet>
  );
}

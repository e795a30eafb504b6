import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { Menu, MenuRow } from '../../components/Menu';
import { SwitchRow } from '../../components/SwitchRow';
import { BranchChooser } from './BranchChooser';

/** A product's `branchIds`: null for every branch, or the ones chosen. */
export function SoldAtField({ form, business }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'branchIds' });
  const [isChoosing, setChoosing] = useState(false);
  // Kept so that a slip of the switch doesn't lose a long choice.
  const [earlier, setEarlier] = useState([]);
  const total = business.branchCount;
  const tally = t('business.soldAt.tally', { count: value?.length ?? total, total });

  function sellEverywhere(isOn) {
    if (isOn) setEarlier(value);
    onChange(isOn ? null : earlier);
  }

  return (
    <Field label={t('business.soldAt.title')} error={fieldState.error?.message}>
      <Menu>
        <SwitchRow
          title={t('business.soldAt.every')}
          detail={t('business.soldAt.everyDetail')}
          value={value === null}
          onChange={sellEverywhere}
        />
        {value && (
          <MenuRow
            title={t('business.soldAt.choose')}
            detail={tally}
            disabled={total === 0}
            onPress={() => setChoosing(true)}
          />
        )}
      </Menu>
      {isChoosing && (
        <BranchChooser
          title={tally}
          business={business}
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

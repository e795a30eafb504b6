import { pinnedBranchSchema } from '@askaround/common/schemas/catalogue';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OwnerGate } from '../../components/business/OwnerGate';
import { SwitchField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PinPicker } from '../../components/map/PinPicker';
import { Menu } from '../../components/Menu';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBranchToEditQuery, useSaveBranchMutation } from '../../services/businessApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { ScheduleField } from './schedule/ScheduleField';

const NEW_BRANCH = { name: '', address: '', phone: null, hours: '', schedule: null };

function HoursFields({ form, hasTypedHours, otherBranchCount }) {
  const { t } = useTranslation();
  const schedule = useWatch({ control: form.control, name: 'schedule' });
  return (
    <>
      <ScheduleField form={form} />
      {schedule && otherBranchCount > 0 && (
        <Menu>
          <SwitchField
            form={form}
            name="scheduleForAll"
            title={t('hours.editor.forAll')}
            detail={t('hours.editor.forAllDetail', { count: otherBranchCount })}
          />
        </Menu>
      )}
      {(!schedule || hasTypedHours) && (
        <TextField
          form={form}
          name="hours"
          label={t('business.branch.hours')}
          hint={t('business.branch.hoursHint')}
          optional
          placeholder={t('business.branch.hoursExample')}
          multiline={hasTypedHours}
        />
      )}
    </>
  );
}

/** The request body for the submitted `fields`, given the form's current `schedule`. */
function toRequestBody({ pin, scheduleForAll, ...fields }, schedule) {
  // Without a schedule beside them, the server would parse one from `hours`.
  const needsSchedule = schedule && (scheduleForAll || 'hours' in fields);
  return { ...fields, ...pin, ...(needsSchedule && { schedule, scheduleForAll }) };
}

function BranchForm({ title, business, branch = NEW_BRANCH }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [save] = useSaveBranchMutation();
  const { id: businessId, limitedProductCount } = business;
  const { id, name, lat, lng, address, phone, hours, schedule } = branch;
  const [isSettingUp] = useState(business.branchCount === 0 && business.productCount === 0);

  function leaveForm() {
    if (!navigation.isFocused()) return;
    if (isSettingUp) navigation.replace('ProductForm', { businessId });
    else navigation.goBack();
  }

  const form = useSchemaForm({
    schema: pinnedBranchSchema,
    defaultValues: {
      name,
      address,
      phone: phone ?? '',
      hours,
      schedule,
      pin: id ? { lat, lng } : null,
      wholeRange: false,
      scheduleForAll: false,
    },
    async onSubmit(values, editedValues) {
      const fields = id ? editedValues : { ...values, schedule: undefined };
      await save({ id, businessId, ...toRequestBody(fields, values.schedule) }).unwrap();
      leaveForm();
    },
    onAlreadyDone: leaveForm,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'pin' });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={isSettingUp ? t('business.step', { step: 2 }) : business.name}
    >
      <TextField
        form={form}
        name="name"
        label={t('business.branch.name')}
        placeholder={t('business.branch.nameExample')}
      />
      <PinPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      <TextField
        form={form}
        name="address"
        label={t('business.branch.address')}
        optional
        autoComplete="street-address"
      />
      <TextField
        form={form}
        name="phone"
        label={t('business.branch.phone')}
        hint={t('business.branch.phoneHint')}
        optional
        inputMode="tel"
        autoComplete="tel"
      />
      <HoursFields
        form={form}
        hasTypedHours={Boolean(hours)}
        otherBranchCount={business.branchCount - (id ? 1 : 0)}
      />
      {!id && limitedProductCount > 0 && (
        <Menu>
          <SwitchField
            form={form}
            name="wholeRange"
            title={t('business.branch.wholeRange')}
            detail={t('business.branch.wholeRangeDetail', { count: limitedProductCount })}
          />
        </Menu>
      )}
    </FormScreen>
  );
}

export function BranchFormScreen({ route }) {
  const { t } = useTranslation();
  const { businessId, branchId } = route.params;
  const queries = [
    useBusinessNearQuery({ businessId }),
    useBranchToEditQuery(branchId, { skip: !branchId }),
  ];
  const title = t(branchId ? 'business.branch.edit' : 'business.branch.new');
  return (
    <OwnerGate title={title} queries={queries}>
      {(business, branch) => <BranchForm title={title} business={business} branch={branch} />}
    </OwnerGate>
  );
}

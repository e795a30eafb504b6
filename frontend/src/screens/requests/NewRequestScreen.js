import { LIMITS } from '@askaround/common/limits';
import { DEFAULT_REQUEST_RADIUS_KM } from '@askaround/common/requestRadius';
import { EXPIRY_DAYS, requestFormSchema } from '@askaround/common/schemas/demand';
import { category } from '@askaround/common/schemas/fields';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DayField } from '../../components/demand/Fields';
import { ChoiceField, PickerField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotosField } from '../../components/form/PhotosField';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { PositionBar } from '../../components/position/PositionBar';
import { PositionNeeded } from '../../components/position/PositionNeeded';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { usePostRequestMutation } from '../../services/requestsApi';
import { categoryOptions } from '../../utils/categories';
import { dayIn } from '../../utils/days';
import { blankExtras, ExtrasFields } from './ExtrasFields';

function RadiusField({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useMemo(
    () =>
      range(1, LIMITS.radiusKm + 1).map((radiusKm) => ({
        value: String(radiusKm),
        label: format.distance(radiusKm * 1000),
      })),
    [format],
  );
  return (
    <PickerField
      form={form}
      name="radiusKm"
      label={t('requests.radius')}
      hint={t('requests.form.radiusHint')}
      options={options}
    />
  );
}

export function NewRequestScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { currency } = useMe();
  const { origin } = usePosition();
  const [postRequest] = usePostRequestMutation();
  const [days] = useState(() => ({
    today: dayIn(0),
    first: dayIn(1),
    last: dayIn(EXPIRY_DAYS.max),
  }));
  const [schema] = useState(() => requestFormSchema(currency, days));

  const form = useSchemaForm({
    schema,
    defaultValues: {
      category: category.safeParse(params.category).data ?? '',
      text: params.text ?? '',
      extras: blankExtras(),
      photos: params.photoUrl ? [params.photoUrl] : [],
      budget: '',
      radiusKm: String(DEFAULT_REQUEST_RADIUS_KM),
      lastDay: dayIn(EXPIRY_DAYS.usual),
    },
    async onSubmit({ lastDay, ...request }) {
      const expiryDays = differenceInCalendarDays(parseISO(lastDay), parseISO(days.first)) + 1;
      const { id } = await postRequest({ ...request, ...origin, expiryDays }).unwrap();
      navigation.replace('Request', { requestId: id });
    },
  });

  if (!origin) {
    return (
      <Screen title={t('requests.new')}>
        <PositionNeeded />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      header={
        <Header title={t('requests.new')}>
          <PositionBar />
        </Header>
      }
      submitLabel={t('requests.form.submit')}
    >
      <ChoiceField
        form={form}
        name="category"
        label={t('requests.category')}
        options={categoryOptions(t)}
      />
      <TextField
        form={form}
        name="text"
        multiline
        label={t('requests.form.text')}
        hint={t('requests.form.textHint')}
      />
      <ExtrasFields form={form} />
      <PhotosField
        form={form}
        name="photos"
        purpose="request"
        max={LIMITS.photosPerRequest}
        optional
        label={t('requests.form.photos')}
      />
      <AmountField form={form} name="budget" optional label={t('requests.budget')} />
      <RadiusField form={form} />
      <DayField
        form={form}
        name="lastDay"
        label={t('requests.openUntil')}
        hint={t('requests.form.expiryHint', { days: EXPIRY_DAYS.max })}
        {...days}
      />
    </FormScreen>
  );
}

import { LIMITS } from '@askaround/common/limits';
import { DEFAULT_REQUEST_RADIUS_KM } from '@askaround/common/requestRadius';
import {
  EXPIRY_DAYS,
  REQUEST_CHARS,
  requestFormSchema,
  requestSchema,
} from '@askaround/common/schemas/demand';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DayField } from '../../components/demand/Fields';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotosField } from '../../components/form/PhotosField';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { PositionBar } from '../../components/position/PositionBar';
import { PositionNeeded } from '../../components/position/PositionNeeded';
import { Screen } from '../../components/Screen';
import { useCurrentPosition } from '../../hooks/usePosition';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { usePostRequestMutation } from '../../services/requestsApi';
import { categoryOptions } from '../../utils/categories';
import { dayIn } from '../../utils/days';
import { createBlankExtras, ExtrasFields } from './ExtrasFields';
import { RadiusField } from './RadiusField';

/** The form's first values. Route params can come from a link, so each is validated. */
function getDefaultValues(params, t) {
  const parseParam = (name) => requestSchema.shape[name].safeParse(params[name]).data;
  const words = params.text?.trim() ?? '';
  const isTooShort = words.length > 0 && words.length < REQUEST_CHARS.min;
  return {
    category: parseParam('category') ?? '',
    text: isTooShort ? t('requests.form.sentence', { words }) : words,
    extras: createBlankExtras(),
    photos: params.photoUrl ? [params.photoUrl] : [],
    budget: '',
    radiusKm: String(parseParam('radiusKm') ?? DEFAULT_REQUEST_RADIUS_KM),
    lastDay: dayIn(EXPIRY_DAYS.usual),
  };
}

export function NewRequestScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { currency } = useMe();
  const { origin } = useCurrentPosition();
  const [postRequest] = usePostRequestMutation();
  const [productId, setProductId] = useState(params.productId);
  const [days] = useState(() => ({
    today: dayIn(0),
    first: dayIn(1),
    last: dayIn(EXPIRY_DAYS.max),
  }));
  const [schema] = useState(() => requestFormSchema(currency, days));
  const openRequest = ({ id }) => navigation.replace('Request', { requestId: id });

  const form = useSchemaForm({
    schema,
    defaultValues: getDefaultValues(params, t),
    async onSubmit({ lastDay, ...request }) {
      const expiryDays = differenceInCalendarDays(parseISO(lastDay), parseISO(days.today));
      openRequest(await postRequest({ ...request, ...origin, expiryDays, productId }).unwrap());
    },
    onAlreadyDone: openRequest,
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
      {Boolean(productId) && (
        <Notice
          icon="storefront-outline"
          text={t('requests.form.directed')}
          action={{ label: t('requests.form.undirect'), onPress: () => setProductId(undefined) }}
        />
      )}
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
      <RadiusField form={form} origin={origin} />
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

import { LIMITS } from '@askaround/common/limits';
import { skipToken } from '@reduxjs/toolkit/query';
import range from 'lodash/range';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/ChoiceField';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { usePlaceName } from '../../hooks/usePlaceName';
import { useRequestReachQuery } from '../../services/requestsApi';

/** The radius around `origin`, with the number of businesses that it reaches. */
export function RadiusField({ form, origin }) {
  const { t } = useTranslation();
  const format = useFormat();
  const place = usePlaceName(origin);
  const [category, radiusKm] = useWatch({ control: form.control, name: ['category', 'radiusKm'] });
  const reach = useRequestReachQuery(category ? { ...origin, category, radiusKm } : skipToken);
  const count = reach.currentData?.reachCount;
  const options = useMemo(
    () =>
      range(1, LIMITS.radiusKm + 1).map((km) => ({
        value: String(km),
        label: format.distance(km * 1000),
      })),
    [format],
  );
  return (
    <Stack gap="sm">
      <PickerField
        form={form}
        name="radiusKm"
        label={t('requests.radius')}
        hint={t(place ? 'requests.form.radiusFromPlace' : 'requests.form.radiusHint', { place })}
        options={options}
      />
      {count > 0 && <Notice icon="storefront-outline" text={t('requests.form.reach', { count })} />}
      {count === 0 && (
        <Notice tint="gold" icon="storefront-outline" text={t('requests.form.noReach')} />
      )}
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { useFormat } from '../../../hooks/useFormat';
import { useBusinessNearQuery } from '../../../services/searchApi';

const FILTER_PARAMS = ['category', 'minPrice', 'maxPrice', 'verified'];

/** The text for a filter param or a condition, which share their `kind` names. */
function formatFilter({ kind, value }, t, { money }) {
  switch (kind) {
    case 'category':
      return t(`common.categories.${value}`);
    case 'minPrice':
      return t('browse.filters.from', { price: money(value) });
    case 'maxPrice':
      return t('browse.filters.upTo', { price: money(value) });
    case 'verified':
      return t('common.verified');
    default:
      return t(`browse.filters.${kind}`, { value });
  }
}

function RemovableChip({ label, onRemove }) {
  const { t } = useTranslation();
  return (
    <Chip
      selected
      label={label}
      aria-label={t('browse.filters.remove', { filter: label })}
      iconAfter="close"
      onPress={onRemove}
    />
  );
}

function SellerChip({ businessId, onRemove }) {
  const { t } = useTranslation();
  const { currentData: seller } = useBusinessNearQuery({ businessId });
  return (
    <RemovableChip label={seller?.name ?? t('browse.filters.oneSeller')} onRemove={onRemove} />
  );
}

/** A removable chip for each filter of `search`, and for the `conditions` parsed from its text. */
export function ActiveFilterChips({ search, conditions, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { businessId } = search;
  return (
    <>
      {businessId && (
        <SellerChip businessId={businessId} onRemove={() => onChange({ businessId: undefined })} />
      )}
      {FILTER_PARAMS.filter((kind) => search[kind] !== undefined).map((kind) => (
        <RemovableChip
          key={kind}
          label={formatFilter({ kind, value: search[kind] }, t, format)}
          onRemove={() => onChange({ [kind]: undefined })}
        />
      ))}
      {conditions.map((condition) => (
        <RemovableChip
          key={condition.kind}
          label={formatFilter(condition, t, format)}
          onRemove={() => onChange({ q: condition.queryWithout || undefined })}
        />
      ))}
    </>
  );
}

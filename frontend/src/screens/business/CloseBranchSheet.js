import { getLocalDate, isTemporarilyClosed } from '@askaround/common/openStatus';
import { closureSchema } from '@askaround/common/schemas/catalogue';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { DayField } from '../../components/demand/Fields';
import { SubmitButton } from '../../components/form/FormScreen';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBranchRemovalInfiniteQuery, useSaveBranchMutation } from '../../services/businessApi';
import { DependentBoostsNotice } from './DependentBoostsNotice';

const DAY_MS = 86_400_000;
const DURATION_DAYS = { day: 1, week: 7, twoWeeks: 14 };

// On UTC dates, where every day has 24 hours.
const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Closes a branch until a date, changes that date, or reopens the branch. */
export function CloseBranchSheet({ branch, onClose }) {
  const { t } = useTranslation();
  const preview = useBranchRemovalInfiniteQuery(branch.id);
  const [saveBranch] = useSaveBranchMutation();
  const isClosed = isTemporarilyClosed(branch);
  const today = getLocalDate(branch);
  const tomorrow = addDays(today, 1);

  async function saveClosure({ closedUntil }) {
    await saveBranch({ id: branch.id, closedUntil }).unwrap();
    onClose();
  }

  const reopening = useAction(() => saveClosure({ closedUntil: null }));
  const form = useSchemaForm({
    schema: closureSchema(today),
    defaultValues: { closedUntil: isClosed ? branch.closedUntil : tomorrow },
    onSubmit: saveClosure,
  });
  const { field } = useController({ control: form.control, name: 'closedUntil' });

  return (
    <Sheet
      title={t(isClosed ? 'business.closure.closedTitle' : 'business.closure.title', {
        name: branch.name,
      })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice {...reopening} />
          {isClosed && (
            <Button
              label={t('business.closure.reopen')}
              busy={reopening.busy}
              onPress={reopening.run}
            />
          )}
          <SubmitButton
            form={form}
            kind={isClosed ? 'secondary' : 'primary'}
            label={t(isClosed ? 'business.closure.saveDate' : 'business.closure.confirm')}
            disabled={!preview.currentData}
          />
        </>
      }
    >
      <Text tone="muted">{t('business.closure.effect')}</Text>
      <Loaded query={preview} rows={1}>
        {({ pages }) => <DependentBoostsNotice boosts={pages[0].boosts} />}
      </Loaded>
      <ChipGroup
        value={field.value}
        onChange={field.onChange}
        label={t('business.closure.duration')}
        options={Object.entries(DURATION_DAYS).map(([name, days]) => ({
          value: addDays(today, days),
          label: t(`business.closure.durations.${name}`),
        }))}
      />
      <DayField
        form={form}
        name="closedUntil"
        label={t('business.closure.date')}
        first={tomorrow}
      />
    </Sheet>
  );
}

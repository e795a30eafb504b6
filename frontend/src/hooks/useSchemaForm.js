import { inLanguage } from '@askaround/common/schemas/problems';
import { zodResolver } from '@hookform/resolvers/zod';
import has from 'lodash/has';
import pickBy from 'lodash/pickBy';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';
import { useToast } from './usePrompts';

/**
 * Returns a function that picks, from a form's values, the fields that the user has changed or
 * focused. Unlike `dirtyFields`, these include a field that equals its default, which may be stale.
 */
function useEditedValues({ subscribe }) {
  const [editedNames] = useState(() => new Set());
  useEffect(
    () =>
      subscribe({
        formState: { values: true, touchedFields: true },
        callback: ({ name }) => name && editedNames.add(name.split('.')[0]),
      }),
    [subscribe, editedNames],
  );
  return (values) => pickBy(values, (_value, name) => editedNames.has(name));
}

/**
 * react-hook-form, checked by the schema that the server uses. Adds `submit`, `busy`, and `error`
 * for an error that belongs to no field. `submit` first awaits the functions in `unfinished`,
 * which fields add while they upload.
 *
 * - `onSubmit(values, editedValues)`: an edit form sends only `editedValues`.
 * - `onAlreadyDone(reply)`: continues after an earlier submit of this form turns out to have succeeded.
 */
export function useSchemaForm({ schema, onSubmit, onAlreadyDone, ...options }) {
  const { t, i18n } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema, inLanguage(i18n.language)), ...options });
  const [unfinished] = useState(() => new Set());
  const isSaving = useRef(false);
  const hasUnconfirmedSubmit = useRef(false);
  const pickEditedValues = useEditedValues(form);
  const toast = useToast();

  function showFieldErrors(error) {
    const fields = Object.entries(error.fields ?? {}).filter(([name]) =>
      has(form.getValues(), name),
    );
    if (fields.length === 0) throw error;
    for (const [name, message] of fields) form.setError(name, { message }, { shouldFocus: true });
  }

  async function save(values) {
    isSaving.current = true;
    try {
      await onSubmit(values, pickEditedValues(values));
    } catch (error) {
      hasUnconfirmedSubmit.current ||= error.isUnconfirmed;
      if (error.code === 'already_done' && hasUnconfirmedSubmit.current && onAlreadyDone) {
        toast(t('common.earlierAttemptKept'));
        await onAlreadyDone(error.reply);
      } else {
        showFieldErrors(error);
      }
    } finally {
      isSaving.current = false;
    }
  }

  const { run, busy, error } = useAction(async () => {
    await Promise.all([...unfinished].map((finish) => finish()));
    await form.handleSubmit(save)();
  });
  return {
    ...form,
    busy,
    error,
    submit: () => run(),
    unfinished,
    isSaving: () => isSaving.current,
  };
}

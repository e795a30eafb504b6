import { inLanguage } from '@askaround/common/schemas/problems';
import { zodResolver } from '@hookform/resolvers/zod';
import has from 'lodash/has';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';

/**
 * react-hook-form, checked by the schema that the server uses. Adds `submit`, `busy`, and `error`
 * for a refusal that belongs to no field. `unfinished` holds fields that are still uploading.
 */
export function useSchemaForm({ schema, onSubmit, ...options }) {
  const { t, i18n } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema, inLanguage(i18n.language)), ...options });
  const [unfinished] = useState(() => new Set());
  const isSaving = useRef(false);

  function showAtFields(refusal) {
    const fields = Object.entries(refusal.fields ?? {}).filter(([name]) =>
      has(form.getValues(), name),
    );
    if (fields.length === 0) throw refusal;
    for (const [name, message] of fields) form.setError(name, { message }, { shouldFocus: true });
  }

  async function save(values) {
    if (unfinished.size > 0) throw new Error(t('common.photos.unfinished'));
    isSaving.current = true;
    try {
      await onSubmit(values);
    } catch (refusal) {
      showAtFields(refusal);
    } finally {
      isSaving.current = false;
    }
  }

  const { run, busy, error } = useAction(() => form.handleSubmit(save)());
  return {
    ...form,
    busy,
    error,
    submit: () => run(),
    unfinished,
    isSaving: () => isSaving.current,
  };
}

import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import { Input } from '../../components/form/TextField';

const PAUSE_MS = 250;
export const SHORT_LIST = 8;

/** Narrows a list of `total` rows as the owner types. A short list gets no box. */
export function FindBox({ label, total, words, onFind }) {
  const find = useMemo(() => debounce(onFind, PAUSE_MS), [onFind]);
  useEffect(() => find.cancel, [find]);
  if (total <= SHORT_LIST && !words) return null;
  return (
    <Input
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
      onChangeText={find}
    />
  );
}

import { useState } from 'react';
import { Input } from '../../components/form/TextField';
import { useDebouncedChange } from '../../hooks/useDebouncedChange';

export const SHORT_LIST = 8;

/** Narrows a list of `total` rows as the owner types. A short list gets no box. */
export function FindBox({ label, total, words, onFind }) {
  const [text, setText] = useState(words);
  useDebouncedChange(text, words, onFind);
  if (total <= SHORT_LIST && !words) return null;
  return (
    <Input
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
      value={text}
      onChangeText={setText}
    />
  );
}

import { useEffect, useEffectEvent } from 'react';

export const DEBOUNCE_MS = 250;

/** Calls `onChange(typedValue)` after DEBOUNCE_MS without typing, unless it equals `appliedValue`. */
export function useDebouncedChange(typedValue, appliedValue, onChange) {
  const applyValue = useEffectEvent(() => {
    if (typedValue !== appliedValue) onChange(typedValue);
  });
  useEffect(() => {
    const timer = setTimeout(() => applyValue(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedValue]);
}

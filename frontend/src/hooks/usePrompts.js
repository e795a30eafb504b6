import { createContext, useContext, useEffect, useId } from 'react';

export const PromptsContext = createContext(null);

/** `await confirm({title, text, action, dismiss?, danger?})` is true if the person agrees. */
export function useConfirm() {
  const { confirm, withdraw } = useContext(PromptsContext);
  const asker = useId();
  // A browser's back button closes the screen from under its question.
  useEffect(() => () => withdraw(asker), [withdraw, asker]);
  return (question) => confirm({ ...question, asker });
}

/** `toast(text)` shows a short message over any screen. */
export const useToast = () => useContext(PromptsContext).toast;

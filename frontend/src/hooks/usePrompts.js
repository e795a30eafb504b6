import { createContext, useContext } from 'react';

export const PromptsContext = createContext(null);

/** `await confirm({title, text, action, dismiss?, danger?})` is true if the person agrees. */
export const useConfirm = () => useContext(PromptsContext).confirm;

/** `toast(text)` shows a short message over any screen. */
export const useToast = () => useContext(PromptsContext).toast;

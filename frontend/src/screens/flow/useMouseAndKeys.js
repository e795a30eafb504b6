/** On a phone, the pager moves by swipe and by its buttons. */
export function useMouseAndKeys() {}

/** On phones the navigator itself hides covered screens from touch and screen readers. */
export const whileFocused = ({ children }) => children;

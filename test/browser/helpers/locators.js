export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A button whose name holds these words, such as a card that is read out whole. */
export const buttonWith = (page, name) => page.getByRole('button', { name });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Covered screens stay in the page, hidden. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const shownExactly = (page, text) => shown(page, text, { exact: true });

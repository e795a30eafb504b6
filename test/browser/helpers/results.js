import { expect } from '@playwright/test';

export const searchBox = (page) => page.getByRole('searchbox');

export const rowsOn = (page) => page.getByRole('button', { name: / away at / });

/** Waits until the rows, as a screen reader hears them, match these patterns in order. */
export const expectRows = (page, patterns) =>
  expect
    .poll(() => rowsOn(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel)))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));

import * as en from '../../src/constants/wording/en';
import * as fr from '../../src/constants/wording/fr';

const PLURAL_FORM = /_(zero|one|two|few|many)$/;

function placeholdersByKey(wording, prefix = '') {
  return Object.entries(wording).flatMap(([key, value]) => {
    if (typeof value !== 'string') return placeholdersByKey(value, `${prefix}${key}.`);
    // Languages differ in their plural forms, but each has "other".
    return PLURAL_FORM.test(key) ? [] : [[prefix + key, new Set(value.match(/\{\{\w+/g))]];
  });
}

test('French has every sentence that English has, with the same placeholders', () => {
  expect(Object.fromEntries(placeholdersByKey(fr))).toEqual(
    Object.fromEntries(placeholdersByKey(en)),
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phone, text } from '../src/schemas/fields.js';
import { inLanguage } from '../src/schemas/problems.js';

test('text with no visible character is refused as empty', () => {
  const invisibleNames = [
    '\u200b',
    ' \u200b\u200d ',
    '\u2060',
    '\u00ad',
    '\u202e',
    '\u3164',
    '\u2800',
    '\ufe0f',
    '\u0007',
  ];
  for (const name of invisibleNames) {
    const { error } = text(1, 80).safeParse(name, inLanguage('en'));
    assert.equal(error?.issues[0].message, 'This is required.', JSON.stringify(name));
  }
});

test('joiners and marks inside visible text are kept', () => {
  for (const name of ['👩\u200d🍳', '❤\ufe0f', 'می\u200cخواهم', 'O\u0323\u0300s\u0323un']) {
    assert.equal(text(1, 80).parse(name), name);
  }
});

test('a phone number is stored as it is dialled', () => {
  for (const typed of [
    '+234 000 555 0001',
    '+234 (0) 000-555-0001',
    '\u202a+234.000.555.0001\u202c',
  ]) {
    assert.equal(phone.parse(typed), '+2340005550001');
  }
});

import { normalizeCode, normalizeDigits } from './text';

// The `mathmono` digits directly follow four other sets.
test.each(['latn', 'arab', 'arabext', 'deva', 'beng', 'thai', 'fullwide', 'mathmono'])(
  'the digits of the numbering system %s become ASCII',
  (numberingSystem) => {
    const digits = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });

    expect(normalizeDigits(`MT:-${digits}`)).toBe('MT:-1234567890');
  },
);

test.each([
  ['Persian digits', 'ab۲۳۴۵'],
  ['full-width characters', 'ａｂ２３４５'],
  ['bidirectional controls', '\u202aAB2345\u202c'],
  ['invisible characters', 'AB\u200b2\ufe0f3\u31644\u28005'],
  ['dashes of a Japanese keyboard', 'AB\u30fc23\u221245'],
])('a code with %s is normalized', (_, text) => {
  expect(normalizeCode(text)).toBe('AB2345');
});

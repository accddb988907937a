import { createNameSchema } from './validation';

test.each([
  ['bidirectional controls', '\u202a Hall \u202c', true],
  ['a soft hyphen', 'Ha\u00adll', true],
  ['a decomposed accent', 'Cafe\u0301', true],
  ['a fifth letter', 'Halls', false],
])('a name with %s is measured as the server stores it', (_, name, isValid) => {
  expect(createNameSchema({ maxLength: 4 }).safeParse(name).success).toBe(isValid);
});

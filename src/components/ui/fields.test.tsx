import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';

import { CodeField } from './CodeField';
import { TextField } from './TextField';

const SIGN_IN_MAIL = `Your Porchlight code is 676616

It works once, for 10 minutes. Never share it: it gives access to your doors.
If you did not ask for it, you can ignore this e-mail.`;

test('the ref of a TextField focuses its input', () => {
  const ref = createRef<TextInput>();
  render(<TextField ref={ref} label="Name" />);

  ref.current.focus();

  expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalled();
});

test.each([
  ['a digit is appended', '12', '123', '123'],
  ['a Devanagari digit is converted', '12', '12३', '123'],
  ['a seventh digit is dropped', '111111', '1111112', '111111'],
  ['a pasted code replaces a wrong one', '111111', '111111480 215', '480215'],
  ['a pasted code replaces a partial one', '48', '48480215', '480215'],
  ['a pasted e-mail gives its code', '', SIGN_IN_MAIL, '676616'],
  ['a pasted e-mail replaces a partial code', '48', `48${SIGN_IN_MAIL}`, '676616'],
])('in a CodeField %s', (_, value, text, expectedCode) => {
  const onChangeText = jest.fn();
  render(
    <CodeField
      label="Code"
      format={{ length: 6, pattern: /^\d{6}$/ }}
      value={value}
      onChangeText={onChangeText}
    />,
  );

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChangeText).toHaveBeenCalledWith(expectedCode);
});

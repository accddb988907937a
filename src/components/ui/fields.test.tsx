import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';

import { CodeField } from './CodeField';
import { TextField } from './TextField';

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
])('in a CodeField %s', (_, value, text, expectedCode) => {
  const onChangeText = jest.fn();
  render(<CodeField label="Code" length={6} value={value} onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChangeText).toHaveBeenCalledWith(expectedCode);
});

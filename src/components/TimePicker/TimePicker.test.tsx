import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TimePicker } from './TimePicker';

let mockUses24HourClock: boolean;
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: mockUses24HourClock }] }));

/** Returns a function that gives the picker's current value. */
async function renderPicker(initialValue: string, { uses24HourClock = true } = {}) {
  mockUses24HourClock = uses24HourClock;
  const values = [initialValue];
  function ControlledPicker() {
    const [value, setValue] = useState(initialValue);
    function handleChange(nextValue: string) {
      values.push(nextValue);
      setValue(nextValue);
    }
    return <TimePicker value={value} onChange={handleChange} />;
  }
  render(<ControlledPicker />);
  await screen.findByLabelText('Hour');
  return () => values.at(-1);
}

function typeDigits(label: string, digits: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const digit of digits) {
    const input = screen.getByLabelText(label);
    fireEvent.changeText(input, input.props.value + digit);
  }
}

test('typed digits apply without leaving the field', async () => {
  const getValue = await renderPicker('07:00');

  typeDigits('Hour', '19');
  typeDigits('Minute', '5');

  expect(getValue()).toBe('19:05');
});

test('the digits of an Arabic number pad apply', async () => {
  const getValue = await renderPicker('07:00');

  typeDigits('Hour', '١٩');

  expect(getValue()).toBe('19:00');
});

test('a minute out of range stays in its tile with its cause', async () => {
  const getValue = await renderPicker('07:00');

  typeDigits('Minute', '75');

  expect(getValue()).toBe('07:75');
  expect(screen.getByLabelText('Minute')).toHaveDisplayValue('75');
  expect(screen.getByRole('alert')).toHaveTextContent(/no minute 75/);
});

test('a whole time pasted into the hour does not set a wrong hour', async () => {
  const getValue = await renderPicker('07:00');

  fireEvent.changeText(screen.getByLabelText('Hour'), '19:15');

  expect(getValue()).toBe('1915:00');
  expect(screen.getByRole('alert')).toHaveTextContent(/no hour 1915/);
});

test.each([
  ['23:00', 'Later hour', '00:00'],
  ['00:00', 'Earlier hour', '23:00'],
  ['07:00', 'Earlier minute', '07:55'],
  ['07:58', 'Later minute', '07:00'],
  ['07:12', 'Earlier minute', '07:10'],
])('at %s, "%s" gives %s', async (initialValue, name, expectedValue) => {
  const getValue = await renderPicker(initialValue);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(getValue()).toBe(expectedValue);
});

test.each([
  ['18:00', '07', '19:00'],
  ['06:00', '12', '00:00'],
  ['06:00', '19', '19:00'],
  ['18:00', '00', '00:00'],
])('on a 12-hour clock at %s, typing the hour %s gives %s', async (initialValue, digits, expectedValue) => {
  const getValue = await renderPicker(initialValue, { uses24HourClock: false });

  typeDigits('Hour', digits);

  expect(getValue()).toBe(expectedValue);
});

test('on a 12-hour clock, PM turns midnight into noon', async () => {
  const getValue = await renderPicker('00:30', { uses24HourClock: false });

  fireEvent.press(screen.getByRole('radio', { name: 'PM' }));

  expect(getValue()).toBe('12:30');
  expect(screen.getByLabelText('Hour')).toHaveDisplayValue('12');
});

test.each([true, false])(
  'the hour 24 keeps its error while the minute is typed (24-hour clock: %s)',
  async (uses24HourClock) => {
    await renderPicker('07:00', { uses24HourClock });

    typeDigits('Hour', '24');
    fireEvent(screen.getByLabelText('Hour'), 'blur');
    typeDigits('Minute', '30');

    expect(screen.getByLabelText('Hour')).toHaveDisplayValue('24');
    expect(screen.getByRole('alert')).toHaveTextContent(/no hour 24/);
  },
);

test('on a 12-hour clock, correcting an invalid hour keeps AM', async () => {
  const getValue = await renderPicker('07:00', { uses24HourClock: false });

  typeDigits('Hour', '25');
  typeDigits('Hour', '5');

  expect(getValue()).toBe('05:00');
});

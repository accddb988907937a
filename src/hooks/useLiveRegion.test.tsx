import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useLiveRegion } from './useLiveRegion';

/** Renders the hook with each of `messages` in turn. */
function listAnnouncements(messages, { isFocused = true, platform = 'ios', ...options } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const { rerender } = renderHook((message) => useLiveRegion(message, options), {
    initialProps: messages[0],
    wrapper: (props) => <NavigationContext {...props} value={{ isFocused: () => isFocused }} />,
  });
  for (const message of messages.slice(1)) rerender(message);
  return announce.mock.calls.map(([message]) => message);
}

test('each change of the message is announced once', () => {
  expect(listAnnouncements(['Locked', 'Unlocked', 'Unlocked', undefined, 'Locked'])).toEqual([
    'Unlocked',
    'Locked',
  ]);
});

test('announcesOnMount includes the first message', () => {
  expect(listAnnouncements(['Locked'], { announcesOnMount: true })).toEqual(['Locked']);
});

test('a screen without the focus announces nothing', () => {
  expect(listAnnouncements(['Locked', 'Unlocked'], { isFocused: false })).toEqual([]);
});

test('Android leaves the announcement to the live region', () => {
  expect(listAnnouncements(['Locked', 'Unlocked'], { platform: 'android' })).toEqual([]);
});

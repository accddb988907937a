import { act, screen } from '@testing-library/react-native';

import { openKindSheet, submitPassword } from '@tests/support/methods';
import { pressButton, receiveSocketMessage } from '@tests/support/renderApp';
import { finishSheetAnimations } from '@tests/support/sheets';

// The real library, because its mock does not mount a sheet's layer.
jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet');
  return { ...library, BottomSheetScrollView: library.BottomSheetView };
});

async function tapNotificationDuringEnrollment() {
  const { server, services, list } = await openKindSheet();
  await submitPassword('135790');
  await finishSheetAnimations();
  act(services.notifications.tapNotification);
  await finishSheetAnimations();
  Object.assign(list.items[0], { status: 'active', enrollment: null });
  await receiveSocketMessage(server, 'home.changed', { resource: 'methods' });
  return server;
}

function queryInboxHeading() {
  return screen.queryByRole('heading', { name: 'Alerts', includeHiddenElements: true });
}

test('a tap on a notification does not interrupt an enrollment', async () => {
  const server = await tapNotificationDuringEnrollment();

  expect(server.getRequests('DELETE /methods/method-1')).toEqual([]);
  expect(screen.getByText('135790')).toBeOnTheScreen();
  expect(queryInboxHeading()).toBeNull();
});

test('the inbox opens when the sheet that delayed it closes', async () => {
  await tapNotificationDuringEnrollment();

  await pressButton('Done');
  await finishSheetAnimations();

  expect(queryInboxHeading()).toBeVisible();
});

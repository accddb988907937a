import { act, fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { createHome } from './support/factories';
import { createMembersServer, openMeTabRow } from './support/members';
import { advanceTime, pressButton, pressControl, renderApp } from './support/renderApp';

const REDEEM_ROUTE = 'POST /invites/K7M4QX/redeem';

function createServer() {
  const server = createMembersServer();
  function addHome() {
    server.homes = [createHome(), createHome({ id: 'home-2', name: 'Cabin' })];
    return server.homes[1];
  }
  return server
    .setReply('POST /homes', addHome)
    .setReply(REDEEM_ROUTE, () => ({ homeId: addHome().id }))
    .setReply('DELETE /devices/lock-1', {})
    .setReply('DELETE /me/guides', {});
}

async function submitHome(server) {
  const services = await openMeTabRow(server, /^Homes/);
  await pressButton(/^Create another home/);
  fireEvent.changeText(screen.getByLabelText('Home name'), 'Cabin');
  await pressButton('Create home');
  return services;
}

async function submitInviteCode(server) {
  const services = await openMeTabRow(server, /^Join a home/);
  fireEvent.changeText(screen.getByLabelText('Invite code'), 'K7M4QX');
  await advanceTime();
  return services;
}

async function saveMember(server) {
  const services = await openMeTabRow(server, /^Members/);
  await pressButton(/^Maya/);
  await pressControl('switch', 'Garden gate');
  await pressButton('Save');
  return services;
}

async function revokeMember(server) {
  const services = await openMeTabRow(server, /^Members/);
  for (const name of [/^Maya/, 'Remove from home', 'Remove']) await pressButton(name);
  return services;
}

async function removeLock(server) {
  const services = await renderApp(server);
  for (const name of [/^Front door/, 'Remove lock', 'Remove']) await pressButton(name);
  return services;
}

const FORM_CASES = [
  ['POST /homes', submitHome],
  [REDEEM_ROUTE, submitInviteCode],
  ['PATCH /memberships/membership-2', saveMember],
] as const;

async function receiveReplyInInbox(route: string, sendRequest) {
  const server = createServer();
  const sendReply = server.deferReply(route);
  const { notifications } = await sendRequest(server);
  expect(server.getRequests(route)).toHaveLength(1);
  act(notifications.tapNotification);
  sendReply();
  await advanceTime(100);
}

test.each(FORM_CASES)('Back waits for the reply to %s', async (route, submitForm) => {
  const server = createServer();
  server.deferReply(route);
  await submitForm(server);

  await pressButton('Back');

  expect(screen.getByText(/^Still saving/)).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test.each([
  ...FORM_CASES,
  ['DELETE /memberships/membership-2', revokeMember],
  ['DELETE /devices/lock-1', removeLock],
  ['DELETE /me/guides', (server) => openMeTabRow(server, /^Replay guides/)],
])('a late reply to %s changes neither the screen nor the home', async (route, sendRequest) => {
  await receiveReplyInInbox(route, sendRequest);

  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  expect(usePreferencesStore.getState().selectedHomeId).toBeNull();
});

test('a home that was created under another screen opens when that screen closes', async () => {
  await receiveReplyInInbox('POST /homes', submitHome);

  await pressButton('Back');

  expect(screen.queryByLabelText('Home name')).toBeNull();
  expect(screen.getByText('Cabin')).toBeOnTheScreen();
});

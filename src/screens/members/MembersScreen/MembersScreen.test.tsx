import { act, screen } from '@testing-library/react-native';

import { createMembersServer, openMeTabRow } from '@tests/support/members';
import { advanceTime, pressButton, pressControl } from '@tests/support/renderApp';

test('a new invite has the chosen role and is shared with its expiry', async () => {
  const invite = {
    id: 'invite-1',
    homeId: 'home-1',
    code: 'K7M4QX',
    role: 'admin',
    expiresAt: '2027-01-10T16:46:00Z',
  };
  const server = createMembersServer().setReply('POST /invites', invite);
  const { shareText } = await openMeTabRow(server, /^Members/);
  server.setReply('GET /homes/home-1/invites', { items: [invite] });

  await pressButton('Invite someone');
  await pressControl('radio', /^Admin/);
  await pressButton('Create invite code');
  await pressButton('Share code');

  expect(server.getRequests('POST /invites')[0].body).toEqual({ homeId: 'home-1', role: 'admin' });
  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/^K7M4QX .+ until Sunday 17:46/));
});

test('while offline the list stays and changes are disabled', async () => {
  const server = createMembersServer();
  await openMeTabRow(server, /^Members/);

  server.isReachable = false;
  act(() => server.socket.onclose({ code: 1006 }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
  await pressButton(/^Maya/);
  expect(screen.getByRole('switch', { name: 'Front door' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Remove from home' })).toBeDisabled();
});

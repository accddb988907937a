import { FakeServer } from './FakeServer';
import { createLocks, createMember } from './memberFactories';
import { pressButton, renderApp } from './renderApp';

export function createMembersServer(member = createMember()) {
  const owner = createMember({
    id: 'membership-1',
    userId: 'user-1',
    displayName: 'Alex',
    role: 'owner',
    canEdit: false,
  });
  return new FakeServer({ devices: createLocks() })
    .setReply('GET /homes/home-1/members', { items: [owner, member] })
    .setReply('GET /homes/home-1/invites', { items: [] })
    .setReply('GET /memberships/membership-2/methods', { heldMethods: [], createdPasswords: [] })
    .setReply('PATCH /memberships/membership-2', ({ body }) => ({ ...member, ...body }))
    .setReply('DELETE /memberships/membership-2', () => new Response(null, { status: 204 }));
}

export async function openMeTabRow(server: FakeServer, rowName: RegExp) {
  const services = await renderApp(server);
  await pressButton('Me');
  await pressButton(rowName);
  return services;
}

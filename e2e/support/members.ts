import { expect, type Page } from '@playwright/test';

import { openAppAs, openTab, pressButton } from './actions';
import { createApiClient } from './clients';

type Account = { email: string };

export async function openMembersAs(page: Page, user: Account) {
  await openAppAs(page, user);
  await openTab(page, 'Me');
  await pressButton(page, /^Members/);
  await expect(page.getByText(/\(you\)/)).toBeVisible();
}

export async function openAccessAs(page: Page, user: Account, lockName: string) {
  await openAppAs(page, user);
  await pressButton(page, new RegExp(`^${lockName}`));
  await pressButton(page, /^Access/);
  await expect(page.getByText(`can open ${lockName} now`)).toBeVisible();
}

export function enterInviteCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Invite code' }).fill(code);
}

/** Invites `invitee` through the API, and applies `fields` to the new membership. */
export async function addMember(homeId: string, inviter: Account, invitee: Account, fields = {}) {
  const [inviterApi, inviteeApi] = await Promise.all([createApiClient(inviter), createApiClient(invitee)]);
  const { code } = await inviterApi.post('/invites', { homeId, role: 'member' });
  const { id } = await inviteeApi.post(`/invites/${code}/redeem`);
  return inviterApi.patch(`/memberships/${id}`, fields);
}

/** Adds a password through the API and waits until it is active. Returns a function that gets its status. */
export async function addActivePassword(creator: Account, lockId: string, fields: object) {
  const api = await createApiClient(creator);
  const method = await api.post(`/devices/${lockId}/methods`, { kind: 'password', ...fields });
  async function getStatus() {
    const { items } = await api.get(`/devices/${lockId}/methods?status=active&status=deleted`);
    return items.find(({ id }) => id === method.id)?.status;
  }
  await expect.poll(getStatus).toBe('active');
  return getStatus;
}

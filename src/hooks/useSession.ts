import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { HOME_REMOVAL_MUTATION_KEY } from '@/api/queryClient';
import type { Schemas, User } from '@/api/types';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/services/services';
import { clearSession, startSession } from '@/stores/sessionLifecycle';
import { useSessionStore } from '@/stores/sessionStore';

/** For screens that are mounted only while signed in. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn: (body: Schemas['RequestCodeBody']) => unwrapResponse(api.POST('/auth/code', { body })),
  });
}

export function useVerifyCode() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn: (body: Schemas['VerifyCodeBody']) => unwrapResponse(api.POST('/auth/verify', { body })),
    onSuccess(session) {
      // A reply to the previous account can reach the cache after its sign-out.
      queryClient.removeQueries();
      return startSession(services, session);
    },
  });
}

export function useUpdateUser() {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn: (body: Schemas['UpdateUserBody']) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess(user) {
      // The reply can arrive after a sign-out.
      if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
    },
  });
}

/** Clears the phone without waiting for the server. If the request fails, the token expires unused. */
export function useSignOut() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handledErrors: 'all' },
    // The request reads the token synchronously, before `clearSession` deletes it.
    mutationFn: () => Promise.all([api.POST('/auth/sign-out'), clearSession(services, queryClient)]),
  });
}

export function useSignOutOtherPhones() {
  const api = useApi();
  return useMutation({ mutationFn: () => unwrapResponse(api.POST('/auth/sign-out-others')) });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: HOME_REMOVAL_MUTATION_KEY,
    mutationFn: () => unwrapResponse(api.DELETE('/me')),
    // The closed socket can unmount the caller first, which would drop a callback given to `mutate`.
    async onSuccess() {
      await clearSession(services, queryClient);
      showToast('success', t('me.deleteAccount.done'));
    },
  });
}

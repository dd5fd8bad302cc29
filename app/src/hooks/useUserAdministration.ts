import { managedUserSchema, type ManagedUser, type UserInput } from '@reagentry/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { i18n } from '../i18n';
import { fetchApi, ignoredBodySchema } from '../services/api';
import type { ApiRequest } from '../services/apiClient';
import { invalidateResources } from '../services/invalidateResources';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { usePagedList, type PagedQuery } from './usePagedList';

export function useUserList(): PagedQuery<ManagedUser> {
  return usePagedList({ queryKey: ['users'], path: '/users', itemSchema: managedUserSchema });
}

/** Never cached, because a form that started from a stale role would save it back. */
export function useEditableUser(userId: string): UseQueryResult<ManagedUser> {
  return useQuery({
    queryKey: ['users', userId],
    queryFn: ({ signal }) => fetchApi({ path: `/users/${userId}`, signal }, managedUserSchema),
    gcTime: 0,
  });
}

function reportUserChange(message: string): void {
  // Sessions and container histories show user names.
  void invalidateResources('users', 'sessions', 'containers');
  showNotice({ tone: 'success', message });
}

/** Updates the user with `userId`, or creates and invites one if it is undefined. */
export function useSaveUser(
  userId: string | undefined,
): UseMutationResult<unknown, Error, UserInput> {
  const request: ApiRequest = userId
    ? { method: 'PATCH', path: `/users/${userId}` }
    : { method: 'POST', path: '/users' };
  return useMutation({
    mutationFn: (body) => fetchApi({ ...request, body }, ignoredBodySchema),
    onSuccess: (_response, { name, email }) =>
      reportUserChange(
        userId ? i18n.t('admin:users.saved', { name }) : i18n.t('admin:users.invited', { email }),
      ),
  });
}

export function useDeleteUser({ id, name }: ManagedUser): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => fetchApi({ method: 'DELETE', path: `/users/${id}` }, ignoredBodySchema),
    onSuccess: () => reportUserChange(i18n.t('admin:users.deleted', { name })),
  });
}

export function useResendInvitation({
  id,
  email,
}: ManagedUser): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      fetchApi({ method: 'POST', path: `/users/${id}/invitation` }, ignoredBodySchema),
    onSuccess: () =>
      showNotice({ tone: 'success', message: i18n.t('admin:users.invited', { email }) }),
    onError: (error) => showErrorNotice(error),
  });
}

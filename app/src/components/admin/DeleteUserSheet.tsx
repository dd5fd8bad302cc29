import type { ManagedUser } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteUser } from '../../hooks/useUserAdministration';
import { ConfirmSheet } from '..';

interface DeleteUserSheetProps {
  user: ManagedUser;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteUserSheet({ user, onDeleted, onClose }: DeleteUserSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const deletion = useDeleteUser(user);

  function deleteUser(): void {
    deletion.mutate(undefined, {
      onSuccess: () => {
        onClose();
        onDeleted();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('users.deleteTitle', { name: user.name })}
      message={t('users.deleteMessage')}
      confirmLabel={t('common:actions.delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deleteUser}
      onClose={onClose}
    />
  );
}

import type { ManagedUser } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ControlledTextField,
  DiscardSheet,
  ErrorBanner,
  QueryFallback,
  ScreenFrame,
} from '../components';
import { DeleteUserSheet } from '../components/admin/DeleteUserSheet';
import { InvitationBanner } from '../components/admin/InvitationBanner';
import { RoleField } from '../components/admin/RoleField';
import { useEditableUser } from '../hooks/useUserAdministration';
import { useUserForm } from '../hooks/useUserForm';
import type { ScreenProps } from '../navigation/routes';

export function AdminUserScreen({ route }: ScreenProps<'AdminUser'>): ReactElement {
  const userId = route.params?.userId;
  return userId ? <ExistingUserEditor userId={userId} /> : <UserEditor />;
}

function ExistingUserEditor({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('admin');
  const query = useEditableUser(userId);
  if (query.data) return <UserEditor user={query.data} />;
  return (
    <ScreenFrame title={t('users.editTitle')}>
      <QueryFallback query={query} />
    </ScreenFrame>
  );
}

function UserEditor({ user }: { user?: ManagedUser }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { form, discardPrompt, isSaving, saveError, submitForm, closeForm } = useUserForm(user);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <ScreenFrame
      title={t(user ? 'users.editTitle' : 'users.newTitle')}
      footer={
        <>
          <ErrorBanner error={saveError} />
          <Button label={t('common:actions.save')} isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      {user && !user.hasPassword && <InvitationBanner user={user} />}
      <ControlledTextField
        control={form.control}
        name="name"
        label={t('users.name')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <ControlledTextField
        control={form.control}
        name="email"
        label={t('users.email')}
        hint={user ? undefined : t('users.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
      />
      <RoleField control={form.control} />
      {user && (
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label={t('users.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {user && isDeleting && (
        <DeleteUserSheet user={user} onDeleted={closeForm} onClose={() => setIsDeleting(false)} />
      )}
      <DiscardSheet {...discardPrompt} />
    </ScreenFrame>
  );
}

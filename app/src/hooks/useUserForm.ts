import { useNavigation } from '@react-navigation/native';
import { userInputSchema, type ManagedUser, type UserInput } from '@reagentry/domain';
import type { UseFormReturn } from 'react-hook-form';
import { describeError } from '../i18n/describeError';
import { hasErrorCode } from '../services/apiResult';
import { useDiscardGuard, type DiscardPrompt } from './useDiscardGuard';
import { useSchemaForm } from './useSchemaForm';
import { useSaveUser } from './useUserAdministration';

const NEW_USER: UserInput = { name: '', email: '', role: 'member' };

interface UserForm {
  form: UseFormReturn<UserInput, unknown, UserInput>;
  discardPrompt: DiscardPrompt;
  isSaving: boolean;
  /** A failure that does not belong to a field. */
  saveError: Error | null;
  submitForm: () => void;
  /** Leaves the screen without asking about unsaved input. */
  closeForm: () => void;
}

/** The form that edits `user`, or creates a user if it is undefined. */
export function useUserForm(user: ManagedUser | undefined): UserForm {
  const navigation = useNavigation();
  const saving = useSaveUser(user?.id);
  const form = useSchemaForm(userInputSchema, { defaultValues: user ?? NEW_USER });
  const { discardPrompt, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function showEmailConflict(error: Error): void {
    if (!hasErrorCode(error, 'email_in_use')) return;
    form.setError('email', { message: describeError(error) }, { shouldFocus: true });
  }

  return {
    form,
    discardPrompt,
    isSaving: saving.isPending,
    saveError: hasErrorCode(saving.error, 'email_in_use') ? null : saving.error,
    submitForm: form.handleSubmit((input) =>
      saving.mutate(input, { onSuccess: closeForm, onError: showEmailConflict }),
    ),
    closeForm,
  };
}

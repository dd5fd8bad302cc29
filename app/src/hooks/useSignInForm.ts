import { loginInputSchema, type LoginInput } from '@reagentry/domain';
import { useMutation } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { signIn } from '../services/auth';
import { useSchemaForm } from './useSchemaForm';

interface SignInForm {
  form: UseFormReturn<LoginInput, unknown, LoginInput>;
  isSubmitting: boolean;
  error: Error | null;
  submitForm: () => void;
}

export function useSignInForm(initialEmail: string): SignInForm {
  const form = useSchemaForm(loginInputSchema, {
    defaultValues: { email: initialEmail, password: '' },
  });
  // `gcTime: 0` removes the password from the mutation cache as soon as the screen unmounts.
  const mutation = useMutation({ mutationFn: signIn, gcTime: 0 });
  const submitValidInput = form.handleSubmit((input) => mutation.mutate(input));

  return {
    form,
    isSubmitting: mutation.isPending,
    error: mutation.error,
    submitForm: () => {
      if (!mutation.isPending) void submitValidInput();
    },
  };
}

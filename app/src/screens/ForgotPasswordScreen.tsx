import { forgotPasswordInputSchema } from '@reagentry/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ControlledTextField,
  EmptyState,
  ErrorBanner,
  ScreenFrame,
} from '../components';
import { EMAIL_INPUT_PROPS } from '../components/account/emailInputProps';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { requestPasswordReset } from '../services/auth';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const form = useSchemaForm(forgotPasswordInputSchema, { defaultValues: route.params });
  const request = useMutation({ mutationFn: requestPasswordReset });
  const submitForm = (): void => void form.handleSubmit((input) => request.mutate(input))();

  if (request.isSuccess) {
    return (
      <ScreenFrame title={t('forgotPassword.title')}>
        <EmptyState
          tone="success"
          icon="mail-outline"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: request.variables.email })}
          action={{ label: t('forgotPassword.backToSignIn'), onPress: navigation.goBack }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={t('forgotPassword.title')}
      footer={
        <Button
          label={t('forgotPassword.submit')}
          isBusy={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="muted">{t('forgotPassword.instructions')}</AppText>
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={request.error} />
    </ScreenFrame>
  );
}

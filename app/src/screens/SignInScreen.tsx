import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  ControlledTextField,
  ErrorBanner,
  IconButton,
  ScreenFrame,
} from '../components';
import { BrandHeader } from '../components/account/BrandHeader';
import { EMAIL_INPUT_PROPS } from '../components/account/emailInputProps';
import { useAuthState } from '../hooks/useAuthState';
import { useSignInForm } from '../hooks/useSignInForm';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../theme';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const { expiredEmail } = useAuthState();
  const { form, isSubmitting, error, submitForm } = useSignInForm(expiredEmail ?? '');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <ScreenFrame>
      <View style={styles.form}>
        <BrandHeader />
        {expiredEmail !== null && !error && (
          <Banner tone="attention" message={t('signIn.expired')} />
        )}
        <ControlledTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('signIn.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <ControlledTextField
          control={form.control}
          name="password"
          label={t('signIn.password')}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        <ErrorBanner error={error} />
        <Button
          size="large"
          label={t('signIn.submit')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="plain"
          label={t('forgotPassword.title')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
      <AppText variant="detail" color="muted" align="center">
        {t('signIn.issuedAccounts')}
      </AppText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});

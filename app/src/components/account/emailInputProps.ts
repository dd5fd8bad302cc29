import type { TextInputProps } from 'react-native';

/** `autoComplete: 'username'` lets password managers pair the email with its password. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  /** Shown below the input unless there is an error. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <InputBox
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        isInvalid={Boolean(errorMessage)}
        {...inputProps}
      />
      {errorMessage ? (
        <AppText role="alert" variant="detail" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});

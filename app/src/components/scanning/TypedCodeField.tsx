import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { classifyCode, type ScannedCode } from '../../services/scanning/scannedCode';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';

/**
 * Takes a code from the keyboard or from a hand scanner, which types it and presses Enter. The
 * input is uncontrolled, since a controlled one drops characters at a hand scanner's speed.
 */
export function TypedCodeField({ onCode }: { onCode: (code: ScannedCode) => void }): ReactElement {
  const { t } = useTranslation('scanning');
  const inputRef = useRef<TextInput>(null);
  const typedText = useRef('');

  function submitText(text: string): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    typedText.current = '';
    const code = classifyCode(text);
    if (code) onCode(code);
  }

  return (
    <InputBox
      ref={inputRef}
      isCode
      autoFocus
      aria-label={t('camera.codeField')}
      placeholder={t('camera.codeField')}
      // Product codes are matched exactly, so the keyboard must not change their case.
      autoCapitalize="none"
      autoComplete="off"
      returnKeyType="go"
      // Keeps the focus for the next code. Unlike `submitBehavior`, every platform supports it.
      blurOnSubmit={false}
      onChangeText={(text) => {
        typedText.current = text;
      }}
      onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
      trailing={
        <IconButton
          icon="arrow-forward"
          size="large"
          label={t('camera.submitCode')}
          onPress={() => submitText(typedText.current)}
        />
      }
    />
  );
}

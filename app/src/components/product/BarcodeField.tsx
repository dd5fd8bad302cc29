import { hasWrongCheckDigit, type LookupQuery } from '@reagentry/domain';
import { useRef, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '..';
import { useCodeCapture } from '../../hooks/useCodeCapture';
import type { ContainerFormControl } from '../../services/product/containerForm';

interface BarcodeFieldProps {
  control: ContainerFormControl;
  code: LookupQuery | null;
  /** Receives null while the user types, and the typed code when the field loses focus. */
  onCodeChange: (code: LookupQuery | null) => void;
}

export function BarcodeField({ control, code, onCodeChange }: BarcodeFieldProps): ReactElement {
  const { t } = useTranslation('product');
  const { captureCode } = useCodeCapture();
  const typedCode = useRef('');
  const isMistyped = code !== null && !code.symbology && hasWrongCheckDigit(code.code);

  async function scanCode(): Promise<void> {
    const scannedCode = await captureCode('product');
    if (!scannedCode) return;
    typedCode.current = '';
    onCodeChange({ code: scannedCode.code, symbology: scannedCode.symbology });
  }

  function submitTypedCode(): void {
    if (typedCode.current) onCodeChange({ code: typedCode.current });
    typedCode.current = '';
  }

  return (
    <Controller
      control={control}
      name="barcode"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('fields.barcode')}
          placeholder={t('fields.optional')}
          value={field.value ?? ''}
          onChangeText={(text) => {
            typedCode.current = text.trim();
            field.onChange(text);
            onCodeChange(null);
          }}
          onBlur={submitTypedCode}
          errorMessage={
            fieldState.error?.message ?? (isMistyped ? t('barcode.wrongCheckDigit') : undefined)
          }
          autoCapitalize="none"
          returnKeyType="search"
          isCode
          trailing={
            <IconButton icon="barcode-outline" label={t('barcode.scan')} onPress={scanCode} />
          }
        />
      )}
    />
  );
}

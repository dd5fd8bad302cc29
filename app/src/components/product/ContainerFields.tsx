import { parseExpiry } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField, IconButton, Section } from '..';
import { useCodeCapture } from '../../hooks/useCodeCapture';
import type { ContainerForm } from '../../hooks/useContainerForm';
import { formatDate } from '../../utils/dates';
import { FieldPair } from './FieldPair';

/** Returns the date that `text` was read as, unless that would only repeat `text`. */
function getExpiryHint(text: string): string | undefined {
  const result = parseExpiry(text, new Date());
  const hint = result.kind === 'date' ? formatDate(result.isoDate) : undefined;
  return hint === text ? undefined : hint;
}

/** What belongs to the container and not to its product: serial, lot and expiry. */
export function ContainerFields({ containerForm }: { containerForm: ContainerForm }): ReactElement {
  const { t } = useTranslation('product');
  const { captureCode } = useCodeCapture();
  const { form, generatedSerial, enterText } = containerForm;
  const { control } = form;
  const [serial, expiry] = useWatch({ control, name: ['serial', 'expiry'] });
  const isGenerated = serial === generatedSerial;

  async function scanSerial(): Promise<void> {
    const scannedCode = await captureCode('serial');
    if (scannedCode) enterText('serial', scannedCode.code);
  }

  return (
    <>
      <Section title={t('sections.container')}>
        <ControlledTextField
          control={control}
          name="serial"
          label={t('fields.serial')}
          hint={isGenerated ? t('serial.generatedHint') : undefined}
          autoCapitalize="characters"
          isCode
          trailing={
            <>
              {!isGenerated && (
                <IconButton
                  icon="refresh-outline"
                  label={t('serial.generate')}
                  onPress={() => enterText('serial', generatedSerial)}
                />
              )}
              <IconButton icon="qr-code-outline" label={t('serial.scan')} onPress={scanSerial} />
            </>
          }
        />
      </Section>
      <FieldPair>
        <ControlledTextField
          control={control}
          name="lot"
          label={t('fields.lot')}
          placeholder={t('fields.optional')}
          autoCapitalize="characters"
          isCode
        />
        <ControlledTextField
          control={control}
          name="expiry"
          label={t('fields.expiry')}
          placeholder={t('fields.optional')}
          hint={getExpiryHint(expiry)}
        />
      </FieldPair>
    </>
  );
}

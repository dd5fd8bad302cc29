import type { LookupQuery } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, DiscardSheet, ScreenFrame } from '..';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContainerForm } from '../../hooks/useContainerForm';
import { useContainerSave } from '../../hooks/useContainerSave';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { FieldSource } from '../../services/product/containerForm';
import { isRejectedMatch } from '../../services/product/matchSelection';
import { SPACING } from '../../theme';
import { BarcodeField } from './BarcodeField';
import { ContainerFields } from './ContainerFields';
import { LookupStatus } from './LookupStatus';
import { MatchSummary } from './MatchSummary';
import { ProductFields } from './ProductFields';
import { SaveFailureBanner } from './SaveFailureBanner';

interface NewContainerFormProps {
  title: string;
  initialSessionId: string;
  hasBarcodeField?: boolean;
  initialCode?: LookupQuery | null;
  initialValues?: FieldSource;
  /** The conflicted scan that saving settles. */
  replacesScanId?: string;
}

/** The whole screen of Product Confirm and Manual Entry. */
export function NewContainerForm({
  title,
  initialSessionId,
  hasBarcodeField = false,
  initialCode = null,
  initialValues = {},
  replacesScanId,
}: NewContainerFormProps): ReactElement {
  const { t } = useTranslation(['product', 'common']);
  const [sessionId, setSessionId] = useState(initialSessionId);
  const containerForm = useContainerForm(initialCode, initialValues);
  const save = useContainerSave(sessionId, containerForm, replacesScanId);
  useFormDraft(containerForm);
  const { form, code, lookup, originalMatch, currentMatch, applyCode, chooseMatch } = containerForm;
  const { isSubmitting } = form.formState;
  const summarizedMatch = currentMatch ?? originalMatch;
  const isRejected = isRejectedMatch(currentMatch);

  const lastContainer = save.savedContainers.at(-1);
  const savedCountText = t('save.addedCount', { count: save.savedContainers.length });
  useAnnouncement(lastContainer && savedCountText);

  return (
    <ScreenFrame
      title={title}
      headerActions={
        lastContainer && (
          <Button variant="secondary" label={t('common:actions.done')} onPress={save.closeForm} />
        )
      }
      toolbar={
        lastContainer && (
          <Banner
            tone="success"
            title={savedCountText}
            message={t('save.lastSerial', { serial: lastContainer.serial })}
            action={{
              label: t('save.scanLabels'),
              icon: 'qr-code-outline',
              onPress: save.saveScannedLabels,
            }}
          />
        )
      }
      footer={
        <>
          {save.failure && (
            <SaveFailureBanner
              failure={save.failure}
              sessionId={sessionId}
              onReopened={(openSessionId) => {
                setSessionId(openSessionId);
                save.clearFailure();
              }}
            />
          )}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('save.addAnother')}
              isDisabled={isRejected || isSubmitting}
              onPress={save.saveAndContinue}
              style={styles.secondaryButton}
            />
            <Button
              size="large"
              label={t('common:actions.save')}
              isDisabled={isRejected}
              isBusy={isSubmitting}
              onPress={save.saveAndClose}
              style={styles.primaryButton}
            />
          </View>
        </>
      }
    >
      {hasBarcodeField && (
        <BarcodeField control={form.control} code={code} onCodeChange={applyCode} />
      )}
      <LookupStatus lookup={lookup} selectedMatch={currentMatch} onChoose={chooseMatch} />
      {summarizedMatch && (
        <MatchSummary
          match={summarizedMatch}
          isEdited={!currentMatch}
          onUndoEdits={() => chooseMatch(summarizedMatch)}
        />
      )}
      <ProductFields containerForm={containerForm} />
      <ContainerFields containerForm={containerForm} />
      <DiscardSheet {...save.discardPrompt} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  secondaryButton: { flexShrink: 1 },
  primaryButton: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '..';

interface SessionFooterProps {
  isOpen: boolean;
  isReopening: boolean;
  onScan: () => void;
  onManualEntry: () => void;
  onComplete: () => void;
  onReopen: () => void;
}

export function SessionFooter({
  isOpen,
  isReopening,
  onScan,
  onManualEntry,
  onComplete,
  onReopen,
}: SessionFooterProps): ReactElement {
  const { t } = useTranslation('session');
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('actions.manualEntry')}
          isDisabled={!isOpen}
          onPress={onManualEntry}
        />
        {isOpen ? (
          <Button variant="secondary" label={t('actions.complete')} onPress={onComplete} />
        ) : (
          <Button label={t('actions.reopen')} isBusy={isReopening} onPress={onReopen} />
        )}
      </ButtonRow>
      <Button
        size="large"
        variant={isOpen ? 'primary' : 'secondary'}
        icon="scan-outline"
        label={t('actions.scan')}
        isDisabled={!isOpen}
        onPress={onScan}
      />
    </>
  );
}

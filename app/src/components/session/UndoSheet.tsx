import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ConfirmSheet } from '..';
import type { ScanUndo } from '../../hooks/useSessionActions';
import { joinDetails } from '../../utils/text';

export function UndoSheet({ undo }: { undo: ScanUndo }): ReactElement | null {
  const { t } = useTranslation('session');
  const { entry } = undo;
  if (!entry || entry.category === 'not_seen') return null;
  return (
    <ConfirmSheet
      isOpen
      title={t('undo.title')}
      confirmLabel={t('undo.confirm')}
      isDestructive={entry.category === 'new'}
      isBusy={undo.isBusy}
      error={undo.error}
      onConfirm={undo.confirmAction}
      onClose={undo.closeSheet}
    >
      <AppText variant="bodyStrong">{joinDetails([entry.productName, entry.size])}</AppText>
      <AppText color="muted">{t(`undo.${entry.category}`, { serial: entry.serial })}</AppText>
      <AppText color="muted">{t('undo.otherScans')}</AppText>
    </ConfirmSheet>
  );
}

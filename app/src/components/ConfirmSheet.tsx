import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the confirmed action. A notice would be covered by the sheet. */
  error?: unknown;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? <AppText color="muted">{message}</AppText> : null}
      {children}
    </Sheet>
  );
}

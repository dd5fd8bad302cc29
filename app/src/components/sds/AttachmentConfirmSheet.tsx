import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentWarning } from '../../hooks/useSheetAttachment';
import { ConfirmSheet } from '../ConfirmSheet';
import { DetailRow } from '../DetailRow';

interface AttachmentConfirmSheetProps {
  warning: AttachmentWarning;
  onConfirm: () => void;
  onClose: () => void;
}

function getWarningKey(warning: AttachmentWarning): 'rejected' | 'noText' | 'notSds' | 'mismatch' {
  if (warning === 'rejected') return 'rejected';
  if (warning.isSds === null) return 'noText';
  return warning.isSds ? 'mismatch' : 'notSds';
}

export function AttachmentConfirmSheet({
  warning,
  onConfirm,
  onClose,
}: AttachmentConfirmSheetProps): ReactElement {
  const { t } = useTranslation('sds');
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`attachment.warnings.${getWarningKey(warning)}`)}
      message={t('attachment.consequence')}
      confirmLabel={t('attachment.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {warning !== 'rejected' && (
        <>
          <DetailRow label={t('attachment.productName')} value={warning.productName} />
          <DetailRow label={t('attachment.manufacturer')} value={warning.manufacturer} />
        </>
      )}
    </ConfirmSheet>
  );
}

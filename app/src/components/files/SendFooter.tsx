import { LIMITS } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../i18n/describeError';
import { ApiError, hasErrorCode } from '../../services/apiResult';

const OFFLINE_ERROR = new ApiError({ kind: 'offline' });

interface SendFooterProps {
  isSending: boolean;
  error: Error | null;
  onSend: () => void;
}

export function SendFooter({ isSending, error, onSend }: SendFooterProps): ReactElement {
  const { t } = useTranslation('files');
  const isOnline = useIsOnline();
  return (
    <>
      {hasErrorCode(error, 'scope_too_large') ? (
        <Banner
          tone="danger"
          title={describeError(error)}
          message={t('export.scopeTooLarge', { limit: LIMITS.exportRows })}
        />
      ) : (
        <ErrorBanner error={isOnline ? error : OFFLINE_ERROR} />
      )}
      <Button label={t('send')} icon="mail-outline" isBusy={isSending} onPress={onSend} />
    </>
  );
}

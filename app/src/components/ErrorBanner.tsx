import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isConnectionError } from '../i18n/describeError';
import { Banner } from './Banner';
import type { ButtonAction } from './Button';

interface ErrorBannerProps {
  /** The error of a query or mutation. Nothing is rendered for null or undefined. */
  error: unknown;
  action?: ButtonAction;
}

export function ErrorBanner({ error, action }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  if (!isConnectionError(error)) {
    return <Banner tone="danger" message={describeError(error)} action={action} />;
  }
  return (
    <Banner
      tone="attention"
      icon="cloud-offline-outline"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={action}
    />
  );
}

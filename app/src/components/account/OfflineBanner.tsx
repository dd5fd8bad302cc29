import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Renders nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('account');
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="attention"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}

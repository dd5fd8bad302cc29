import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscardPrompt } from '../hooks/useDiscardGuard';
import { ConfirmSheet } from './ConfirmSheet';

/** The confirmation that `useDiscardGuard` requests. */
export function DiscardSheet(prompt: DiscardPrompt): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...prompt}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}

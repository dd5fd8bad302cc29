import type { Tally } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, ConfirmSheet } from '..';
import type { SessionCompletion } from '../../hooks/useSessionActions';
import { TallySummary } from './TallySummary';

interface CompletionSheetProps {
  completion: SessionCompletion;
  tally: Tally;
}

export function CompletionSheet({ completion, tally }: CompletionSheetProps): ReactElement {
  const { t } = useTranslation('session');
  const { conflictCount } = completion;
  return (
    <ConfirmSheet
      isOpen={completion.isSheetOpen}
      title={t('complete.title')}
      message={t(completion.isSyncing ? 'complete.sending' : 'complete.reopenHint')}
      confirmLabel={t('complete.confirm')}
      cancelLabel={t('complete.cancel')}
      isBusy={completion.isBusy}
      error={completion.error}
      onConfirm={completion.confirmAction}
      onClose={completion.closeSheet}
    >
      {conflictCount > 0 && (
        <Banner tone="attention" message={t('complete.conflicts', { count: conflictCount })} />
      )}
      <TallySummary tally={tally} />
      {tally.notSeen > 0 && (
        <AppText variant="detail" color="muted">
          {t('complete.notSeen', { count: tally.notSeen })}
        </AppText>
      )}
    </ConfirmSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueTakeover } from '../../hooks/useQueueTakeover';
import { useHasUnreadableScans, useQueueCounts } from '../../hooks/useScanQueue';
import { Banner } from '../Banner';

/** Reports queued, conflicted, unreadable and orphaned scans. Renders nothing without any. */
export function QueueBanner({ sessionId }: { sessionId?: string }): ReactElement {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { queuedCount, conflictCount } = useQueueCounts(sessionId);
  const hasUnreadableScans = useHasUnreadableScans();
  const { orphanedCount, isTakingOver, takeOverScans } = useQueueTakeover();
  const reviewAction = {
    label: t('queue.review'),
    onPress: () => navigation.navigate('Conflicts'),
  };

  return (
    <>
      {hasUnreadableScans && (
        <Banner tone="danger" message={t('unreadable.title')} action={reviewAction} />
      )}
      {queuedCount > 0 && (
        <Banner
          tone="attention"
          icon="cloud-upload-outline"
          title={t('queue.queued', { count: queuedCount })}
          message={t(isOnline ? 'queue.sending' : 'queue.waiting')}
        />
      )}
      {conflictCount > 0 && (
        <Banner
          tone="attention"
          message={t('queue.conflicts', { count: conflictCount })}
          action={reviewAction}
        />
      )}
      {orphanedCount > 0 && (
        <Banner
          icon="person-remove-outline"
          title={t('takeover.title', { count: orphanedCount })}
          message={t('takeover.message')}
          action={{ label: t('takeover.action'), isBusy: isTakingOver, onPress: takeOverScans }}
        />
      )}
    </>
  );
}

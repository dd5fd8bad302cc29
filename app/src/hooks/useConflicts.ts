import { useNavigation } from '@react-navigation/native';
import { sessionSchema } from '@reagentry/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ButtonAction } from '../components';
import { fetchApi } from '../services/api';
import { getRoster } from '../services/roster/rosterCache';
import {
  getScanIds,
  groupConflicts,
  type ConflictGroup,
} from '../services/scanQueue/conflictGroups';
import { reopenSession } from '../services/sessions';
import { showErrorNotice } from '../stores/noticeStore';
import { useScanQueue } from './useScanQueue';

const NO_CONTENTS = { productId: null, product: null, lot: null, expiry: null };

interface Conflicts {
  groups: ConflictGroup[];
  /** Whether the whole stored queue, part of it, or none of it failed to load. */
  readFailure: 'all' | 'part' | null;
  discardGroup: (group: ConflictGroup) => void;
  /** Retries a failed load, or stops reporting the unreadable part. */
  settleReadFailure: () => void;
}

export function useConflicts(): Conflicts {
  const queue = useScanQueue();
  const { records, loadStatus, unreadableKeys } = useStore(queue.state);
  const groups = useMemo(() => groupConflicts(records), [records]);
  const hasLoadFailed = loadStatus === 'failed';
  const partialFailure = unreadableKeys.length > 0 ? 'part' : null;

  return {
    groups,
    readFailure: hasLoadFailed ? 'all' : partialFailure,
    discardGroup: (group) => void queue.discardConflicts(getScanIds(group)).catch(showErrorNotice),
    settleReadFailure: () => {
      const operation = hasLoadFailed ? queue.resumeSync() : queue.archiveUnreadableData();
      operation.catch(showErrorNotice);
    },
  };
}

/** Returns the ways to settle `group`, other than discarding it. */
export function useConflictActions(group: ConflictGroup): ButtonAction[] {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const queue = useScanQueue();
  const [{ sessionId, scan, conflict }] = group;
  const scanIds = getScanIds(group);

  const reopening = useMutation({
    mutationFn: async () => {
      const openSession = await reopenSession(sessionId);
      await queue.retryConflicts(scanIds, { sessionId: openSession.id });
    },
    onError: showErrorNotice,
  });
  const retryScans = (changes?: Parameters<typeof queue.retryConflicts>[1]): void =>
    void queue.retryConflicts(scanIds, changes).catch(showErrorNotice);
  const openForm = (serial?: string): void =>
    navigation.navigate('ProductConfirm', { sessionId, serial, conflictScanId: scan.id });

  switch (conflict.outcome) {
    case 'duplicate_serial':
      return [
        { label: t('actions.sameContainer'), onPress: () => retryScans(NO_CONTENTS) },
        { label: t('actions.newLabel'), onPress: () => openForm() },
      ];
    case 'unknown_serial':
      return [{ label: t('actions.addContainer'), onPress: () => openForm(scan.serial) }];
    case 'disposed':
      return [{ label: t('actions.restore'), onPress: () => retryScans({ restore: true }) }];
    case 'product_rejected':
      return [{ label: t('actions.edit'), onPress: () => openForm(scan.serial) }];
    case 'session_completed':
      return [
        { label: t('actions.reopen'), isBusy: reopening.isPending, onPress: reopening.mutate },
      ];
    case 'invalid':
      return [{ label: t('actions.resend'), onPress: () => retryScans() }];
  }
}

export function useSessionLocationName(sessionId: string): string | undefined {
  const knownSession = getRoster(sessionId)?.session;
  const { data } = useQuery({
    queryKey: ['sessions', sessionId, 'summary'],
    queryFn: ({ signal }) => fetchApi({ path: `/sessions/${sessionId}`, signal }, sessionSchema),
    enabled: !knownSession,
  });
  return (knownSession ?? data)?.location.name;
}

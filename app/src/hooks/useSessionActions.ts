import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../navigation/routes';
import type { RosterViewEntry } from '../services/roster/rosterView';
import { completeSession, reopenSession } from '../services/sessions';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { useQueueCounts } from './useScanQueue';
import type { SessionRoster } from './useSessionRoster';

interface ConfirmedAction {
  isBusy: boolean;
  error: Error | null;
  confirmAction: () => void;
  closeSheet: () => void;
}

export interface SessionCompletion extends ConfirmedAction {
  isSheetOpen: boolean;
  /** True while the queue is being sent, when the tally may still change. */
  isSyncing: boolean;
  conflictCount: number;
  openSheet: () => void;
}

export interface ScanUndo extends ConfirmedAction {
  entry: RosterViewEntry | null;
  openSheet: (entry: RosterViewEntry) => void;
}

/** Sends the queue, shows the resulting tally, and completes the session on confirmation. */
export function useSessionCompletion(sessionId: string, roster: SessionRoster): SessionCompletion {
  const { t } = useTranslation('session');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { queuedCount, conflictCount } = useQueueCounts(sessionId);
  const sync = useMutation({ mutationFn: () => roster.flushQueue().then(() => roster.refresh()) });
  const completion = useMutation({
    mutationFn: async () => {
      // The first flush may have failed.
      await roster.flushQueue();
      await completeSession(sessionId);
      await roster.refresh();
    },
    onSuccess: () => {
      setIsSheetOpen(false);
      showNotice({ tone: 'success', message: t('complete.done') });
    },
  });
  const syncError = queuedCount > 0 ? sync.error : roster.error;

  return {
    isSheetOpen,
    conflictCount,
    isSyncing: sync.isPending,
    isBusy: sync.isPending || completion.isPending,
    error: completion.isIdle ? syncError : completion.error,
    openSheet: () => {
      completion.reset();
      sync.mutate();
      setIsSheetOpen(true);
    },
    confirmAction: () => completion.mutate(),
    closeSheet: () => setIsSheetOpen(false),
  };
}

export function useSessionReopening(
  sessionId: string,
  roster: SessionRoster,
): { isReopening: boolean; requestReopen: () => void } {
  const { t } = useTranslation('session');
  const navigation = useNavigation<StackNavigation>();
  const reopening = useMutation({
    mutationFn: () => reopenSession(sessionId),
    onSuccess: () => roster.refresh(),
    onError: showErrorNotice,
  });

  function showOpenSession(openSessionId: string): void {
    if (openSessionId === sessionId) {
      showNotice({ tone: 'success', message: t('reopen.done') });
    } else {
      showNotice({ message: t('reopen.otherOpen') });
      navigation.replace('Session', { sessionId: openSessionId });
    }
  }

  return {
    isReopening: reopening.isPending,
    // A callback passed to `mutate` is skipped if the user has left the screen.
    requestReopen: () =>
      reopening.mutate(undefined, { onSuccess: ({ id }) => showOpenSession(id) }),
  };
}

export function useScanUndo(roster: SessionRoster): ScanUndo {
  const { t } = useTranslation('session');
  const [serial, setSerial] = useState<string | null>(null);
  const undo = useMutation({
    mutationFn: roster.undoEntry,
    onSuccess: () => {
      setSerial(null);
      showNotice({ message: t('undo.done') });
    },
  });
  // Looked up on each render, as a queued scan may be answered while the sheet is open.
  const entry =
    roster.entries.find((other) => other.serial === serial && other.category !== 'not_seen') ??
    null;
  if (serial !== null && !entry) setSerial(null);

  return {
    entry,
    isBusy: undo.isPending,
    error: undo.error,
    openSheet: (selectedEntry) => {
      undo.reset();
      setSerial(selectedEntry.serial);
    },
    confirmAction: () => {
      if (entry) undo.mutate(entry);
    },
    closeSheet: () => setSerial(null),
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchApi, ignoredBodySchema } from '../services/api';
import { invalidateResources } from '../services/invalidateResources';
import { getRoster } from '../services/roster/rosterCache';
import type { ScanReport } from '../services/scanning/scanReport';
import { dismissNotice, showErrorNotice, showNotice, useNoticeStore } from '../stores/noticeStore';

async function moveToSessionLocation(sessionId: string, containerId: string): Promise<void> {
  const body = { sessionId, locationId: getRoster(sessionId)?.session.locationId };
  await fetchApi(
    { method: 'POST', path: `/containers/${containerId}/move`, body },
    ignoredBodySchema,
  );
  void invalidateResources('sessions', 'containers');
}

/**
 * Shows one "Already counted" toast for each repeated scan. It is dismissed as soon as `report`
 * describes anything else, so that it never appears beside another container's card.
 */
export function useAlreadyCountedNotice(
  sessionId: string,
  report: ScanReport | null,
  updateReport: (report: ScanReport) => void,
): void {
  const { t } = useTranslation('scanning');
  const isFocused = useIsFocused();
  const repeatReport = isFocused && report?.status === 'already_counted' ? report : null;
  // The server's answer replaces the report but keeps its record, and must not repeat the toast.
  const scanKey = repeatReport?.record ?? repeatReport;
  const entry = repeatReport?.entry;
  const movedContainerId = entry?.isElsewhere && !entry.isDisposed ? entry.containerId : null;

  const moveBack = useEffectEvent((containerId: string) => {
    if (!repeatReport) return;
    moveToSessionLocation(sessionId, containerId)
      .then(() => updateReport({ ...repeatReport, status: 'moved_back' }))
      .catch(showErrorNotice);
  });

  useEffect(() => {
    if (!scanKey) return undefined;
    showNotice({
      message: t('scanner.alreadyCounted'),
      action: movedContainerId
        ? { label: t('actions.moveBack'), onPress: () => moveBack(movedContainerId) }
        : undefined,
    });
    const { notice } = useNoticeStore.getState();
    return () => {
      if (useNoticeStore.getState().notice === notice) dismissNotice();
    };
  }, [scanKey, movedContainerId, t]);
}

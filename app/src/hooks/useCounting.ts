import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { LIMITS } from '@reagentry/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { countSerial } from '../services/scanning/countSerial';
import type { ReadFilter } from '../services/scanning/readFilter';
import type { ScannedCode } from '../services/scanning/scannedCode';
import {
  applyResult,
  STATUS_CUES,
  withdrawPredictedMove,
  type ScanReport,
} from '../services/scanning/scanReport';
import { toConflictResult } from '../services/scanQueue/queuedScan';
import type { QueueEvent } from '../services/scanQueue/scanDelivery';
import { takeCapturedCodes } from '../stores/codeCaptureStore';
import { useIsOnline } from './useIsOnline';
import { useReadFilter } from './useReadFilter';
import { useScanCues } from './useScanCues';
import { useScanQueue } from './useScanQueue';

/** An unassigned serial opens the form only this soon, while the container is still in hand. */
const FORM_OPENING_TIMEOUT_MS = 10_000;

interface Counting {
  report: ScanReport | null;
  readFilter: ReadFilter;
  isSerialsOnly: boolean;
  setIsSerialsOnly: (isSerialsOnly: boolean) => void;
  handleCode: (code: ScannedCode) => void;
  /** Shows `report` and plays its cue, unless a later scan has replaced the report of its scan. */
  updateReport: (report: ScanReport) => void;
}

/** Counts the Scanner's codes into a session, and reports on the latest one. */
export function useCounting(sessionId: string): Counting {
  const navigation = useNavigation();
  const queue = useScanQueue();
  const isOnline = useIsOnline();
  const { playCue } = useScanCues();
  const [isSerialsOnly, setIsSerialsOnly] = useState(false);
  // A store, because an answer can arrive before React has rendered the report that it updates.
  const [reportStore] = useState(() => createStore<ScanReport | null>(() => null));

  function showReport(report: ScanReport): void {
    const cue = STATUS_CUES[report.status];
    if (cue) playCue(cue);
    reportStore.setState(report, true);
  }

  function updateReport(report: ScanReport): void {
    const current = reportStore.getState();
    if (current?.code === report.code && current.record === report.record) showReport(report);
  }

  function handleCode({ kind, code, symbology }: ScannedCode): void {
    if (kind === 'serial') {
      void countSerial(queue, sessionId, code).then(showReport);
    } else if (isSerialsOnly) {
      showReport({ status: 'not_a_serial', code });
    } else if (code.length > LIMITS.codeLength) {
      showReport({ status: 'too_long', code });
    } else {
      showReport({ status: 'product_code', code, symbology });
      navigation.navigate('ProductConfirm', { sessionId, code, symbology });
    }
  }

  const handleQueueEvent = useEffectEvent((event: QueueEvent) => {
    if (event.type !== 'answered' || event.sessionId !== sessionId) return;
    // An answer plays no success cue, which the user would attribute to the next container.
    if (event.results.some(toConflictResult)) playCue('attention');

    const report = reportStore.getState();
    const scan = report?.status === 'undone' ? undefined : report?.record?.scan;
    const result = event.results.find(({ id }) => id === scan?.id);
    if (!report || !scan || !result || !navigation.isFocused()) return;

    reportStore.setState(applyResult(report, result), true);
    const isRecent = Date.now() - Date.parse(scan.scannedAt) < FORM_OPENING_TIMEOUT_MS;
    if (result.outcome === 'unknown_serial' && isRecent && !report.wasOffline) {
      navigation.navigate('ProductConfirm', {
        sessionId,
        serial: scan.serial,
        conflictScanId: scan.id,
      });
    }
  });
  useEffect(() => queue.subscribeToEvents((event) => handleQueueEvent(event)), [queue]);

  const readFilter = useReadFilter(handleCode);
  useFocusEffect(
    useCallback(() => {
      readFilter.holdCodes(takeCapturedCodes());
      // The screen that covered the Scanner may have settled or replaced the reported scan.
      const report = reportStore.getState();
      if (report?.record || report?.status === 'already_counted') reportStore.setState(null, true);
    }, [readFilter, reportStore]),
  );

  const latestReport = useStore(reportStore);
  const report = latestReport && !isOnline ? withdrawPredictedMove(latestReport) : latestReport;
  return { report, readFilter, isSerialsOnly, setIsSerialsOnly, handleCode, updateReport };
}

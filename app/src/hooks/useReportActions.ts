import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../components';
import type { ScanReport, ScanStatus } from '../services/scanning/scanReport';
import { showErrorNotice } from '../stores/noticeStore';
import { useIsOnline } from './useIsOnline';
import { useScanQueue } from './useScanQueue';

/** Returns the buttons of the Scanner's result card. */
export function useReportActions(
  sessionId: string,
  report: ScanReport | null,
  updateReport: (report: ScanReport) => void,
): ButtonAction[] {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const queue = useScanQueue();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: (operation: () => Promise<void>) => operation(),
    onError: showErrorNotice,
  });
  if (!report) return [];
  const { status, code, symbology, record, conflict } = report;

  const createAction = (
    label: string,
    operation: () => Promise<void>,
    nextStatus: ScanStatus,
  ): ButtonAction => ({
    label,
    isBusy: mutation.isPending,
    onPress: () =>
      mutation.mutate(async () => {
        await operation();
        updateReport({ ...report, status: nextStatus });
      }),
  });

  if (status === 'product_code') {
    const onPress = (): void =>
      navigation.navigate('ProductConfirm', { sessionId, code, symbology });
    return [{ label: t('actions.useAgain'), icon: 'add', onPress }];
  }
  if (!record) return [];

  const undoAction: ButtonAction = {
    ...createAction(t('actions.undo'), () => queue.undoScan(record), 'undone'),
    icon: 'arrow-undo-outline',
  };
  const addAction: ButtonAction = {
    label: t('actions.addContainer'),
    onPress: () =>
      navigation.navigate('ProductConfirm', {
        sessionId,
        serial: code,
        conflictScanId: record.scan.id,
      }),
  };

  if (status === 'counted' || status === 'moved_in') return [undoAction];
  if (status === 'moving_in' || status === 'unchecked') {
    return isOnline ? [undoAction] : [undoAction, addAction];
  }
  if (status !== 'conflict') return [];
  if (conflict?.outcome === 'unknown_serial') return [undoAction, addAction];
  if (conflict?.outcome === 'disposed') {
    const restore = (): Promise<void> => queue.retryConflicts([record.scan.id], { restore: true });
    return [undoAction, createAction(t('actions.restore'), restore, 'counted')];
  }
  return [{ label: t('queue.review'), onPress: () => navigation.navigate('Conflicts') }];
}

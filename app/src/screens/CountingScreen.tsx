import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ProgressBar, ScreenFrame } from '../components';
import { CameraFrame } from '../components/scanning/CameraFrame';
import { CameraHeader } from '../components/scanning/CameraHeader';
import { QueueBanner } from '../components/scanning/QueueBanner';
import { QueueChips } from '../components/scanning/QueueChips';
import { ScanReportCard, STATUS_STYLES } from '../components/scanning/ScanReportCard';
import { useAlreadyCountedNotice } from '../hooks/useAlreadyCountedNotice';
import { useCounting } from '../hooks/useCounting';
import { useReportActions } from '../hooks/useReportActions';
import { useSessionRoster } from '../hooks/useSessionRoster';
import type { ScreenProps } from '../navigation/routes';

export function CountingScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation(['scanning', 'common']);
  const { session, tally } = useSessionRoster(sessionId);
  const { report, readFilter, isSerialsOnly, setIsSerialsOnly, handleCode, updateReport } =
    useCounting(sessionId);
  const reportActions = useReportActions(sessionId, report, updateReport);
  useAlreadyCountedNotice(sessionId, report, updateReport);

  if (session?.status === 'completed') {
    return (
      <ScreenFrame title={session.location.name}>
        <QueueBanner sessionId={sessionId} />
        <EmptyState
          icon="lock-closed-outline"
          title={t('scanner.completedTitle')}
          message={t('scanner.completedMessage')}
          action={{ label: t('scanner.backToSession'), onPress: navigation.goBack }}
        />
      </ScreenFrame>
    );
  }

  const total = tally.counted + tally.notSeen;
  const hint = t(isSerialsOnly ? 'capture.serial.hint' : 'scanner.hint');
  return (
    <CameraFrame
      readFilter={readFilter}
      acceptedKind={isSerialsOnly ? 'serial' : undefined}
      hint={report ? undefined : hint}
      viewfinderTone={report ? STATUS_STYLES[report.status].tone : undefined}
      onTypedCode={handleCode}
      onEnterManually={() => navigation.navigate('ManualEntry', { sessionId })}
      extraToggles={[
        {
          label: t('scanner.serialsOnly'),
          icon: 'qr-code',
          isOn: isSerialsOnly,
          onChange: setIsSerialsOnly,
        },
      ]}
      header={
        <>
          <CameraHeader
            title={
              total > 0
                ? t('scanner.progress', { counted: tally.counted, total })
                : t('scanner.title')
            }
            subtitle={session?.location.name}
            closeAction={{ label: t('common:actions.done'), onPress: navigation.goBack }}
          >
            <ProgressBar
              tone="success"
              label={t('scanner.progressLabel')}
              value={tally.counted}
              max={total}
            />
          </CameraHeader>
          <QueueChips sessionId={sessionId} />
        </>
      }
    >
      {report && <ScanReportCard report={report} actions={reportActions} />}
    </CameraFrame>
  );
}

import type { Session } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlledTextField, QueryFallback, ScreenFrame } from '../components';
import { EMAIL_INPUT_PROPS } from '../components/account/emailInputProps';
import { ExportScopeField } from '../components/files/ExportScopeField';
import { RecentExports } from '../components/files/RecentExports';
import { SendFooter } from '../components/files/SendFooter';
import { QueueBanner } from '../components/scanning/QueueBanner';
import { useExportForm } from '../hooks/useExportForm';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/routes';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const sessionId = route.params?.sessionId;
  return sessionId ? <SessionExport sessionId={sessionId} /> : <ExportForm />;
}

function SessionExport({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('files');
  const query = useSession(sessionId);
  if (query.data) return <ExportForm session={query.data} />;
  return (
    <ScreenFrame title={t('export.title')}>
      <QueryFallback query={query} />
    </ScreenFrame>
  );
}

function ExportForm({ session }: { session?: Session }): ReactElement {
  const { t } = useTranslation('files');
  const { control, scope, isScopeMissing, changeScope, isSending, sendError, submitForm } =
    useExportForm(session);

  return (
    <ScreenFrame
      title={t('export.title')}
      footer={<SendFooter isSending={isSending} error={sendError} onSend={submitForm} />}
    >
      <QueueBanner />
      <ExportScopeField scope={scope} isMissing={isScopeMissing} onChange={changeScope} />
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="recipient"
        label={t('export.recipient')}
        hint={t('export.recipientHint')}
        autoComplete="email"
        returnKeyType="done"
      />
      <RecentExports />
    </ScreenFrame>
  );
}

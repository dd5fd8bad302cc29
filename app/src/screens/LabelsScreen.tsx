import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, RowCard, ScreenFrame } from '../components';
import { LabelForm } from '../components/files/LabelForm';
import { QueueBanner } from '../components/scanning/QueueBanner';
import { useContainer } from '../hooks/useContainerQueries';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/routes';
import { formatLocationPath } from '../utils/text';

export function LabelsScreen({ route, navigation }: ScreenProps<'Labels'>): ReactElement {
  const { t } = useTranslation('files');
  const { sessionId, containerId } = route.params ?? {};
  if (containerId) return <ContainerLabel containerId={containerId} />;
  if (sessionId) {
    return (
      <SessionLabels sessionId={sessionId} onPrintBlank={() => navigation.replace('Labels')} />
    );
  }
  return (
    <LabelForm source={{ kind: 'blank', sheetCount: 1 }}>
      <RowCard
        icon="qr-code-outline"
        title={t('labels.blankTitle')}
        subtitle={t('labels.blankSubtitle')}
      />
    </LabelForm>
  );
}

function ContainerLabel({ containerId }: { containerId: string }): ReactElement {
  const { t } = useTranslation('files');
  const query = useContainer(containerId);
  if (!query.data) {
    return (
      <ScreenFrame title={t('labels.title')}>
        <QueryFallback query={query} />
      </ScreenFrame>
    );
  }
  return (
    <LabelForm source={{ kind: 'container', containerId }}>
      <RowCard icon="qr-code-outline" title={query.data.product.name} code={query.data.serial} />
    </LabelForm>
  );
}

interface SessionLabelsProps {
  sessionId: string;
  onPrintBlank: () => void;
}

function SessionLabels({ sessionId, onPrintBlank }: SessionLabelsProps): ReactElement {
  const { t } = useTranslation('files');
  const query = useSession(sessionId);
  const session = query.data;
  if (session && session.tally.new > 0) {
    return (
      <LabelForm source={{ kind: 'session', sessionId }}>
        <QueueBanner sessionId={sessionId} />
        <RowCard
          icon="qr-code-outline"
          title={t('labels.sessionTitle', { count: session.tally.new })}
          subtitle={formatLocationPath(session.location.path)}
        />
      </LabelForm>
    );
  }
  return (
    <ScreenFrame title={t('labels.title')}>
      <QueueBanner sessionId={sessionId} />
      {session ? (
        <EmptyState
          icon="qr-code-outline"
          title={t('labels.noNewContainersTitle')}
          message={t('labels.noNewContainersMessage')}
          action={{ label: t('labels.printBlank'), onPress: onPrintBlank }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenFrame>
  );
}

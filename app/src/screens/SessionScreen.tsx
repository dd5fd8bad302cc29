import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, IconButton, QueryFallback, ScreenFrame } from '../components';
import { OfflineBanner } from '../components/account/OfflineBanner';
import { QueueBanner } from '../components/scanning/QueueBanner';
import { CompletionSheet } from '../components/session/CompletionSheet';
import { RosterList } from '../components/session/RosterList';
import { SessionFooter } from '../components/session/SessionFooter';
import { SessionMenuSheet } from '../components/session/SessionMenuSheet';
import { SessionProgressCard } from '../components/session/SessionProgressCard';
import { UndoSheet } from '../components/session/UndoSheet';
import { useScanUndo, useSessionCompletion, useSessionReopening } from '../hooks/useSessionActions';
import { useSessionRoster } from '../hooks/useSessionRoster';
import type { ScreenProps } from '../navigation/routes';
import { isOfflineError } from '../services/apiResult';
import { formatLocationPath } from '../utils/text';

export function SessionScreen({ navigation, route }: ScreenProps<'Session'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation('session');
  const roster = useSessionRoster(sessionId);
  const completion = useSessionCompletion(sessionId, roster);
  const { isReopening, requestReopen } = useSessionReopening(sessionId, roster);
  const undo = useScanUndo(roster);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { session, tally, error } = roster;

  if (!session) {
    return (
      <ScreenFrame title={t('title')}>
        <QueryFallback query={{ error, refetch: roster.refresh }} />
      </ScreenFrame>
    );
  }

  const isOpen = session.status === 'open';
  return (
    <ScreenFrame
      title={session.location.name}
      subtitle={formatLocationPath(session.location.path.slice(-3, -1))}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="ellipsis-horizontal"
          variant="secondary"
          label={t('actions.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <SessionFooter
          isOpen={isOpen}
          isReopening={isReopening}
          onScan={() => navigation.navigate('Scanner', { sessionId })}
          onManualEntry={() => navigation.navigate('ManualEntry', { sessionId })}
          onComplete={completion.openSheet}
          onReopen={requestReopen}
        />
      }
    >
      <RosterList
        roster={roster}
        header={
          <>
            <OfflineBanner />
            {!isOfflineError(error) && <ErrorBanner error={error} />}
            <QueueBanner sessionId={sessionId} />
            <SessionProgressCard session={session} tally={tally} />
          </>
        }
        onOpen={({ containerId }) =>
          navigation.navigate('ContainerDetail', { containerId, sessionId })
        }
        onUndo={isOpen ? undo.openSheet : undefined}
      />
      <SessionMenuSheet
        isOpen={isMenuOpen}
        onSelect={(routeName) => navigation.navigate(routeName, { sessionId })}
        onClose={() => setIsMenuOpen(false)}
      />
      <CompletionSheet completion={completion} tally={tally} />
      <UndoSheet undo={undo} />
    </ScreenFrame>
  );
}

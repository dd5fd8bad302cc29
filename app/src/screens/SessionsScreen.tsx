import { useNavigation } from '@react-navigation/native';
import type { LocationSummary, Session, SessionStatus } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, PagedList, ScreenFrame } from '../components';
import { FilterBar } from '../components/inventory/FilterBar';
import { StoredSessionList } from '../components/inventory/StoredSessionList';
import { SessionRow } from '../components/session/SessionRow';
import { useSessionList, useStoredSessions } from '../hooks/useSessionList';
import { useStartSession } from '../hooks/useStartSession';
import { isOfflineError } from '../services/apiResult';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation(['inventory', 'session']);
  const navigation = useNavigation();
  const { isStarting, pickAndStartSession } = useStartSession();
  const [statusFilter, setStatusFilter] = useState<SessionStatus | 'all'>('all');
  const [location, setLocation] = useState<LocationSummary | null>(null);
  const status = statusFilter === 'all' ? undefined : statusFilter;
  const query = useSessionList({ status, locationId: location?.id });
  const storedSessions = useStoredSessions();

  const renderSession = (session: Session): ReactElement => (
    <SessionRow
      session={session}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );

  if (isOfflineError(query.error) && storedSessions.length > 0) {
    return (
      <ScreenFrame title={t('sessions.title')} isScrollable={false}>
        <StoredSessionList
          sessions={storedSessions}
          renderItem={renderSession}
          onRefresh={query.refetch}
        />
      </ScreenFrame>
    );
  }

  const isFiltered = status !== undefined || location !== null;
  const emptyKey = isFiltered ? 'noMatches' : 'empty';
  const startAction = {
    label: t('sessions.start'),
    isBusy: isStarting,
    onPress: pickAndStartSession,
  };
  return (
    <ScreenFrame
      title={t('sessions.title')}
      isScrollable={false}
      toolbar={
        <FilterBar location={location} onLocationChange={setLocation}>
          <FilterChips
            label={t('sessions.statusFilter')}
            options={[
              { value: 'all', label: t('sessions.allStatuses') },
              { value: 'open', label: t('session:status.open') },
              { value: 'completed', label: t('session:status.completed') },
            ]}
            value={statusFilter}
            onChange={setStatusFilter}
          />
        </FilterBar>
      }
    >
      <PagedList
        // A new key resets the scroll position.
        key={[status, location?.id].join()}
        query={query}
        renderItem={renderSession}
        empty={{
          icon: 'clipboard-outline',
          title: t(`sessions.${emptyKey}.title`),
          message: t(`sessions.${emptyKey}.message`),
          action: isFiltered ? undefined : startAction,
        }}
      />
    </ScreenFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, EmptyState, QueryFallback, ScreenFrame, Section } from '../components';
import { OfflineBanner } from '../components/account/OfflineBanner';
import { OpenSessionsCard } from '../components/account/OpenSessionsCard';
import { QueueBanner } from '../components/scanning/QueueBanner';
import { SessionRow } from '../components/session/SessionRow';
import { useAuthState } from '../hooks/useAuthState';
import { useIsAdmin } from '../hooks/useCurrentUser';
import { useSessionOverview } from '../hooks/useSessionOverview';
import { useStartSession } from '../hooks/useStartSession';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { credentials } = useAuthState();
  const isAdmin = useIsAdmin();
  const overview = useSessionOverview();
  const { isStarting, pickAndStartSession } = useStartSession();
  const recentSessions = overview.data?.recent;

  return (
    <ScreenFrame
      title={t('tabs.Home')}
      subtitle={credentials?.organizationName}
      onRefresh={overview.refetch}
    >
      <OfflineBanner />
      <QueueBanner />
      <OpenSessionsCard
        openCount={overview.data?.openCount}
        isStarting={isStarting}
        onStartSession={pickAndStartSession}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('home.export')}
          onPress={() => navigation.navigate('Export')}
        />
        {isAdmin && (
          <Button
            variant="secondary"
            icon="shield-checkmark-outline"
            label={t('home.admin')}
            onPress={() => navigation.navigate('Admin')}
          />
        )}
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t('home.labels')}
          onPress={() => navigation.navigate('Labels')}
        />
      </ButtonRow>
      {!recentSessions && <QueryFallback query={overview} />}
      {recentSessions?.length === 0 && (
        <EmptyState
          icon="clipboard-outline"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
        />
      )}
      {recentSessions && recentSessions.length > 0 && (
        <Section
          title={t('home.recentSessions')}
          action={{
            label: t('home.seeAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Sessions' }),
          }}
        >
          {recentSessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              onPress={() => navigation.navigate('Session', { sessionId: session.id })}
            />
          ))}
        </Section>
      )}
    </ScreenFrame>
  );
}

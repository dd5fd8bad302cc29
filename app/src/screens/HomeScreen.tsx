import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryFallback, ScreenFrame, Section } from '../components';
import { OfflineBanner } from '../components/account/OfflineBanner';
import { OpenSessionsCard } from '../components/account/OpenSessionsCard';
import { ShortcutTile } from '../components/account/ShortcutTile';
import { QueueBanner } from '../components/scanning/QueueBanner';
import { SessionRow } from '../components/session/SessionRow';
import { useAuthState } from '../hooks/useAuthState';
import { useIsAdmin } from '../hooks/useCurrentUser';
import { useSessionOverview } from '../hooks/useSessionOverview';
import { useStartSession } from '../hooks/useStartSession';
import { SPACING } from '../theme';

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
      <View style={styles.shortcuts}>
        <ShortcutTile
          icon="mail-outline"
          label={t('home.export')}
          onPress={() => navigation.navigate('Export')}
        />
        <ShortcutTile
          icon="qr-code-outline"
          label={t('home.labels')}
          onPress={() => navigation.navigate('Labels')}
        />
        {isAdmin && (
          <ShortcutTile
            icon="shield-checkmark-outline"
            label={t('home.admin')}
            onPress={() => navigation.navigate('Admin')}
          />
        )}
      </View>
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

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

import type { Session, Tally } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ProgressBar } from '..';
import { SPACING } from '../../theme';
import { describeProgress } from './describeProgress';
import { describeStatusChange } from './describeStatusChange';
import { SessionStatusBadge } from './SessionStatusBadge';

interface SessionProgressCardProps {
  session: Session;
  /** Unlike `session.tally`, this includes the phone's queued scans. */
  tally: Tally;
}

export function SessionProgressCard({ session, tally }: SessionProgressCardProps): ReactElement {
  const { t } = useTranslation('session');
  const total = tally.counted + tally.notSeen;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="title">{describeProgress(tally)}</AppText>
        <View>
          <SessionStatusBadge status={session.status} />
        </View>
      </View>
      <ProgressBar label={t('progressLabel')} value={tally.counted} max={total} />
      <AppText variant="detail" color="muted">
        {describeStatusChange(session)}
      </AppText>
      {session.status === 'completed' && <AppText variant="detail">{t('reopen.hint')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

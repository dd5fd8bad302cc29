import type { Session } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, RowCard } from '..';
import { SPACING } from '../../theme';
import { formatLocationPath } from '../../utils/text';
import { describeStatusChange } from './describeStatusChange';
import { SessionStatusBadge } from './SessionStatusBadge';

interface SessionRowProps {
  session: Session;
  onPress: () => void;
}

export function SessionRow({ session, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation('session');
  const { location, status, tally } = session;

  return (
    <RowCard
      title={location.name}
      subtitle={formatLocationPath(location.path.slice(0, -1))}
      onPress={onPress}
    >
      <AppText variant="detail" color="muted">
        {describeStatusChange(session)}
      </AppText>
      <View style={styles.status}>
        <SessionStatusBadge status={status} />
        <AppText variant="label">
          {t('progress', { counted: tally.counted, total: tally.counted + tally.notSeen })}
        </AppText>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});

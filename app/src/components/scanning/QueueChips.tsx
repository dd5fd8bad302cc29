import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueCounts } from '../../hooks/useScanQueue';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Badge } from '../Badge';
import { Button } from '../Button';

/** The Scanner's compact form of `QueueBanner`. */
export function QueueChips({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { queuedCount, conflictCount } = useQueueCounts(sessionId);
  // Online, every scan is queued for a moment, and showing that would flicker.
  const hasBacklog = queuedCount > (isOnline ? 1 : 0);
  const statusLabel = joinDetails([
    isOnline ? null : t('queue.offline'),
    hasBacklog ? t('queue.queued', { count: queuedCount }) : null,
  ]);

  return (
    <View style={styles.chips}>
      {/* First, because a toast covers the second row. */}
      {conflictCount > 0 && (
        <Button
          variant="secondary"
          icon="warning-outline"
          label={t('queue.conflicts', { count: conflictCount })}
          onPress={() => navigation.navigate('Conflicts')}
        />
      )}
      <View role="status">
        {statusLabel ? (
          <Badge
            tone="attention"
            icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
            label={statusLabel}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', gap: SPACING.xs },
});

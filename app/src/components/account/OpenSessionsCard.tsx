import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card } from '..';

interface OpenSessionsCardProps {
  /** Undefined until the count has loaded. */
  openCount: number | undefined;
  isStarting: boolean;
  onStartSession: () => void;
}

export function OpenSessionsCard({
  openCount,
  isStarting,
  onStartSession,
}: OpenSessionsCardProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card>
      <View>
        <AppText variant="title">
          {openCount === undefined
            ? t('home.countTitle')
            : t('home.openCount', { count: openCount })}
        </AppText>
        <AppText variant="detail" color="muted">
          {t('home.startHint')}
        </AppText>
      </View>
      <Button
        size="large"
        icon="scan-outline"
        label={t('home.startSession')}
        isBusy={isStarting}
        onPress={onStartSession}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { CameraAccess } from '../../hooks/useCameraAccess';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface CameraUnavailableProps {
  access: CameraAccess;
  onEnterManually: () => void;
}

export function CameraUnavailable({
  access,
  onEnterManually,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const isDenied = access.status === 'denied';
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState
        tone="attention"
        icon="videocam-off-outline"
        title={t(isDenied ? 'camera.deniedTitle' : 'camera.failedTitle')}
        message={t(isDenied ? 'camera.deniedMessage' : 'camera.failedMessage')}
        action={
          isDenied
            ? { label: t('camera.openSettings'), onPress: access.openSettings }
            : { label: t('common:actions.retry'), onPress: access.retryCamera }
        }
      >
        <Button variant="secondary" label={t('camera.enterManually')} onPress={onEnterManually} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

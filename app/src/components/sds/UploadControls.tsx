import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetUploads } from '../../hooks/useSheetUploads';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';

interface UploadControlsProps {
  batch: SheetUploads;
  onAdd: () => void;
}

/** "Add PDFs" or, while a batch has files left, its progress with Pause or Resume. */
export function UploadControls({ batch, onAdd }: UploadControlsProps): ReactElement {
  const { t } = useTranslation('sds');
  if (batch.remainingCount === 0) {
    return <Button icon="add" label={t('uploads.add')} onPress={onAdd} />;
  }

  const totalCount = batch.uploads.length;
  const doneCount = totalCount - batch.remainingCount;
  const progressText = t(batch.isRunning ? 'uploads.progress' : 'uploads.pausedProgress', {
    doneCount,
    totalCount,
  });
  return (
    <>
      <AppText variant="label">{progressText}</AppText>
      <ProgressBar label={progressText} value={doneCount} max={totalCount} />
      {batch.isRunning ? (
        <PauseButton onPress={batch.pauseUploads} />
      ) : (
        <Button label={t('uploads.resume')} onPress={batch.resumeUploads} />
      )}
    </>
  );
}

/** Mounted only while uploading. It keeps the screen on, because a locked phone suspends uploads. */
function PauseButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('sds');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Button variant="secondary" label={t('uploads.pause')} onPress={onPress} />;
}

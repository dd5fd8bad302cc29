import { useEffect } from 'react';
import {
  playSound,
  playVibration,
  preloadSounds,
  type ScanCue,
} from '../services/scanning/scanCues';
import { usePreferencesStore } from '../stores/preferencesStore';

function playCue(cue: ScanCue): void {
  const { isVibrationEnabled, isSoundEnabled } = usePreferencesStore.getState();
  if (isVibrationEnabled) playVibration(cue);
  if (isSoundEnabled) playSound(cue);
}

export function useScanCues(): { playCue: (cue: ScanCue) => void } {
  useEffect(() => preloadSounds(), []);
  return { playCue };
}

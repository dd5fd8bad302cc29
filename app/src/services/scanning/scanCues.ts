import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import alreadyCountedSound from '../../../assets/sounds/already-counted.wav';
import attentionSound from '../../../assets/sounds/attention.wav';
import countedSound from '../../../assets/sounds/counted.wav';
import movedInSound from '../../../assets/sounds/moved-in.wav';
import savedSound from '../../../assets/sounds/saved.wav';

const SCAN_CUES = ['counted', 'moved_in', 'already_counted', 'saved', 'attention'] as const;
export type ScanCue = (typeof SCAN_CUES)[number];

const SOUNDS: Record<ScanCue, number> = {
  counted: countedSound,
  moved_in: movedInSound,
  already_counted: alreadyCountedSound,
  saved: savedSound,
  attention: attentionSound,
};

// One strong pulse, two pulses, one faint pulse, one medium pulse, three pulses. `Warning` is not
// used: on Android it is almost the same pattern as `Success`.
const VIBRATIONS: Record<ScanCue, () => Promise<void>> = {
  counted: () => impactAsync(ImpactFeedbackStyle.Heavy),
  moved_in: () => notificationAsync(NotificationFeedbackType.Success),
  already_counted: () => impactAsync(ImpactFeedbackStyle.Light),
  saved: () => impactAsync(ImpactFeedbackStyle.Medium),
  attention: () => notificationAsync(NotificationFeedbackType.Error),
};

const players = new Map<ScanCue, AudioPlayer>();

/** The result card reports every scan, so counting continues without sound or vibration. */
function ignoreCueFailure(): void {}

/** Loads the sounds once, so that the first scan does not wait for them. */
export function preloadSounds(): void {
  if (players.size > 0) return;
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).catch(
    ignoreCueFailure,
  );
  for (const cue of SCAN_CUES) {
    players.set(cue, createAudioPlayer(SOUNDS[cue], { keepAudioSessionActive: true }));
  }
}

export function playSound(cue: ScanCue): void {
  const player = players.get(cue);
  // Skips a sound that has not loaded. On Android, `isLoaded` is also false once it has ended.
  if (!player?.duration) return;
  // A player stays at the end of its sound after playing it.
  player
    .seekTo(0)
    .then(() => player.play())
    .catch(ignoreCueFailure);
}

export function playVibration(cue: ScanCue): void {
  VIBRATIONS[cue]().catch(ignoreCueFailure);
}

import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { defineStyles, RADII } from '../../theme';

const BLUR_INTENSITY = 50;

/** A blurred dark surface that keeps controls legible over any camera image. */
export function OverlaySurface({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.surface, style]}>
      <BlurView intensity={BLUR_INTENSITY} tint="dark" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  surface: {
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: palette.border,
  },
  // Android draws no blur over a camera, so the tint alone must give muted text a contrast of 4.5.
  tint: { backgroundColor: palette.background, opacity: 0.85 },
}));

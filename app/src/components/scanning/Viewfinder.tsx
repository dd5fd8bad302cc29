import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { RADII, SPACING, usePalette, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { OverlaySurface } from './OverlaySurface';

const CORNER_SIZE = 40;
const STROKE_WIDTH = 5;
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 0.95 }] } },
  animationDuration: 1100,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface ViewfinderProps {
  tone: Tone;
  hint?: string;
}

/** An aiming aid only: the camera decodes its whole image. */
export function Viewfinder({ tone, hint }: ViewfinderProps): ReactElement {
  const borderColor = usePalette()[tone].fill;
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={[styles.frame, !isMotionReduced && PULSE_ANIMATION]}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position, { borderColor }]} />
        ))}
      </Animated.View>
      <View style={styles.hintArea}>
        {hint ? (
          <OverlaySurface style={styles.hint}>
            <AppText variant="label" align="center">
              {hint}
            </AppText>
          </OverlaySurface>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  frame: { width: 260, height: 210 },
  // The fixed height keeps the frame still, and clear of the result card, with or without a hint.
  hintArea: { height: 90, padding: SPACING.lg },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADII.sheet,
  },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

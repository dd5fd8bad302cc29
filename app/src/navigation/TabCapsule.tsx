import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../components';
import { defineStyles, OPACITY, RADII, SPACING, TAB_CAPSULE, usePalette } from '../theme';
import type { TabName } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Sessions: 'clipboard',
  Inventory: 'flask',
  Account: 'person-circle',
} as const satisfies Record<TabName, IconName>;

// iOS has no accessibility trait for `tab`, so VoiceOver would not announce it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BLUR_INTENSITY = 60;
// The capsule has a fixed height, which larger labels would overflow.
const MAX_FONT_SCALE = 1.2;

export function TabCapsule({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('account');
  const { scheme } = usePalette();
  const styles = useStyles();

  return (
    <View style={[styles.capsule, { bottom: insets.bottom + TAB_CAPSULE.bottomMargin }]}>
      <BlurView intensity={BLUR_INTENSITY} tint={scheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selectedTab,
                pressed && { opacity: OPACITY.pressed },
              ]}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  capsule: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: TAB_CAPSULE.height,
    overflow: 'hidden',
    borderRadius: RADII.round,
    borderWidth: 1,
    // With `palette.border`, the capsule would merge with the cards that scroll under it.
    borderColor: palette.controlBorder,
  },
  // Keeps the labels legible over any content. Android draws no blur here, so it needs more.
  overlay: {
    backgroundColor: palette.surface,
    opacity: Platform.select({ android: 0.96, default: 0.8 }),
  },
  tabs: { flex: 1, flexDirection: 'row', padding: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  selectedTab: { backgroundColor: palette.primary.tint },
}));

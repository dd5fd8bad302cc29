import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import type { LocationBrowser } from '../../hooks/useLocationBrowser';
import { OPACITY, SPACING, TARGET_SIZES } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const MAX_LABEL_WIDTH = 200;

/** Links to every level above the one that is open. */
export function LocationBreadcrumbs({ browser }: { browser: LocationBrowser }): ReactElement {
  const { t } = useTranslation('admin');
  const scrollView = useRef<ScrollView>(null);
  const labels = [t('locations.root'), ...browser.ancestors.map((ancestor) => ancestor.name)].slice(
    0,
    -1,
  );

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {labels.map((label, depth) => (
        <Fragment key={depth}>
          {depth > 0 && <Icon name="chevron-forward" size={14} color="muted" />}
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => browser.goToDepth(depth)}
            style={({ pressed }) => [styles.link, pressed && { opacity: OPACITY.pressed }]}
          >
            <AppText variant="label" color="primary" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
          </Pressable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZES.regular,
    paddingHorizontal: SPACING.gutter,
  },
  link: {
    justifyContent: 'center',
    minHeight: TARGET_SIZES.regular,
    minWidth: TARGET_SIZES.regular,
  },
  label: { maxWidth: MAX_LABEL_WIDTH },
});

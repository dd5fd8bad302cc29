import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNoticeAnchor } from '../hooks/useNoticeAnchor';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { defineStyles, SPACING, TAB_CAPSULE } from '../theme';
import { ScreenHeader } from './ScreenHeader';

/** Space kept below the caret, so that the focused field's error stays visible. */
const FOCUSED_FIELD_MARGIN = 64;

const BottomClearanceContext = createContext(0);

/** Returns the bottom padding that keeps scrolled content clear of the tab capsule and home bar. */
export function useBottomClearance(): number {
  return useContext(BottomClearanceContext);
}

interface ScreenFrameProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Replaces `navigation.goBack` as the handler of the back button. */
  onBack?: () => void;
  /** Pinned below the header: a search input, filter chips or a banner. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false for content that scrolls itself, such as a list. It then gets no padding. */
  isScrollable?: boolean;
  /** Applies only when `isScrollable`. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScreenFrame({
  title,
  subtitle,
  headerActions,
  onBack,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // `useNavigation` would throw in the error boundary's screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const goBack = !isTabScreen && navigation?.canGoBack() ? navigation.goBack : undefined;
  const capsuleHeight = isTabScreen ? TAB_CAPSULE.height + TAB_CAPSULE.bottomMargin : 0;
  const bottomInset = insets.bottom + capsuleHeight;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomClearance = SPACING.gutter + (footer ? 0 : bottomInset);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={headerActions}
          onBack={onBack ?? goBack}
        />
      )}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <BottomClearanceContext value={bottomClearance}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            style={styles.body}
            contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
            bottomOffset={FOCUSED_FIELD_MARGIN + footerHeight}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </BottomClearanceContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {navigation && <NoticeAnchor bottomOffset={bottomInset + footerHeight} />}
    </View>
  );
}

/** A component, so that it can be left out where there is no navigator. */
function NoticeAnchor({ bottomOffset }: { bottomOffset: number }): null {
  useNoticeAnchor(bottomOffset);
  return null;
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  footer: { backgroundColor: palette.background, borderTopWidth: 1, borderColor: palette.border },
  footerContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
}));

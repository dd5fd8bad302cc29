import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetMotion } from '../hooks/useSheetMotion';
import { defineStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Focus an input here: in an Android modal, `autoFocus` does not open the keyboard. */
  onShow?: () => void;
  /** Pinned below the scrolling body. */
  footer?: ReactNode;
  /** When true, dismissing the sheet asks for confirmation in the footer. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

/** A modal bottom sheet. Its children are unmounted while it is closed. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  title,
  onClose,
  onShow,
  footer,
  hasUnsavedInput = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { slideStyle, dragGesture } = useSheetMotion(requestClose);

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  const discardConfirmation = (
    <>
      <Banner tone="attention" title={t('discard.title')} message={t('discard.message')} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('discard.cancel')}
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button variant="danger" label={t('discard.confirm')} onPress={onClose} />
      </ButtonRow>
    </>
  );
  const visibleFooter = isConfirmingDiscard ? discardConfirmation : footer;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={requestClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.gutter }]}
        >
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText
                    role="heading"
                    aria-level={2}
                    variant="title"
                    numberOfLines={3}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('actions.close')} onPress={requestClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {visibleFooter ? <View style={styles.footer}>{visibleFooter}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: palette.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
}));

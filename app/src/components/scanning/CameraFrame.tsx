import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { ReadFilter } from '../../services/scanning/readFilter';
import type { CodeKind, ScannedCode } from '../../services/scanning/scannedCode';
import { DARK_PALETTE, FixedPaletteContext, SPACING, type Tone } from '../../theme';
import { CameraPreview } from './CameraPreview';
import { CameraToolbar, type CameraToggle } from './CameraToolbar';
import { CameraUnavailable } from './CameraUnavailable';
import { TypedCodeField } from './TypedCodeField';
import { Viewfinder } from './Viewfinder';

interface CameraFrameProps {
  header: ReactNode;
  hint?: string;
  viewfinderTone?: Tone;
  /** Receives the camera's reads of `acceptedKind`, or all of them without one. */
  readFilter: ReadFilter;
  acceptedKind?: CodeKind;
  onOtherKindRead?: (code: ScannedCode) => void;
  onTypedCode: (code: ScannedCode) => void;
  /** Defaults to opening the typed-code field. */
  onEnterManually?: () => void;
  extraToggles?: CameraToggle[];
  /** Shown above the toolbar. */
  children?: ReactNode;
}

/** A full-screen camera with its permission states, torch and typed-code field. Always dark. */
export function CameraFrame({
  header,
  hint,
  viewfinderTone = 'primary',
  readFilter,
  acceptedKind,
  onOtherKindRead,
  onTypedCode,
  onEnterManually,
  extraToggles = [],
  children,
}: CameraFrameProps): ReactElement {
  const { t } = useTranslation('scanning');
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  const isUnavailable = access.status === 'denied' || access.status === 'failed';
  const torchToggle: CameraToggle = {
    label: t('camera.torch'),
    icon: 'flashlight',
    isOn: isTorchOn,
    onChange: setIsTorchOn,
  };
  const typingToggle: CameraToggle = {
    label: t('camera.typeCode'),
    icon: 'keypad',
    isOn: isTyping,
    onChange: setIsTyping,
  };

  function handleRead(code: ScannedCode): void {
    if (!acceptedKind || code.kind === acceptedKind) readFilter.handleRead(code);
    else onOtherKindRead?.(code);
  }

  return (
    <FixedPaletteContext value={DARK_PALETTE}>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && access.status === 'granted' && (
          // expo-camera applies `barcodeTypes` reliably only at mount, hence the key.
          <CameraPreview
            key={acceptedKind}
            isTorchOn={isTorchOn}
            isSerialsOnly={acceptedKind === 'serial'}
            onRead={handleRead}
            onReady={() => readFilter.restartReleaseTimeouts()}
            onFailure={access.reportFailure}
          />
        )}
        {!isUnavailable && !isTyping && <Viewfinder tone={viewfinderTone} hint={hint} />}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.controls}>
            {header}
            {isUnavailable ? (
              <CameraUnavailable
                access={access}
                onEnterManually={onEnterManually ?? (() => setIsTyping(true))}
              />
            ) : (
              <View style={styles.fill} />
            )}
            {/* Shrinks when the keyboard is open, so that the typed-code field stays visible. */}
            <ScrollView style={styles.results} bounces={false} keyboardShouldPersistTaps="always">
              {children}
            </ScrollView>
            {/* Remounting restores the input focus, without which a hand scanner's codes are lost. */}
            {isTyping && isFocused && <TypedCodeField onCode={onTypedCode} />}
            <CameraToolbar
              toggles={[...(isUnavailable ? [] : [torchToggle]), typingToggle, ...extraToggles]}
            />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </View>
    </FixedPaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_PALETTE.background },
  fill: { flex: 1 },
  controls: { flex: 1, gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
  results: { flexGrow: 0 },
});

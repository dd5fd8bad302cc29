import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ReadFilter } from '../services/scanning/readFilter';
import type { CodeKind, ScannedCode } from '../services/scanning/scannedCode';
import { recordCapturedCode, useCodeCaptureStore } from '../stores/codeCaptureStore';
import { showErrorNotice } from '../stores/noticeStore';
import { useReadFilter } from './useReadFilter';
import { useScanCues } from './useScanCues';

interface CodeRequestState {
  kind: CodeKind;
  isContinuous: boolean;
  capturedCount: number;
  /** True if a code of the other kind was read or typed before any was captured. */
  hasSeenOtherKind: boolean;
  readFilter: ReadFilter;
  handleCode: (code: ScannedCode) => void;
}

/** The Code Capture screen's side of a `captureCode` or `captureCodes` call. */
export function useCodeRequest(): CodeRequestState {
  const navigation = useNavigation();
  const request = useCodeCaptureStore((state) => state.request);
  if (!request) throw new Error('CodeCapture must be opened through useCodeCapture()');
  const { kind, isContinuous, onCode, onClose } = request;

  const { playCue } = useScanCues();
  const [capturedCount, setCapturedCount] = useState(0);
  const [hasSeenOtherKind, setHasSeenOtherKind] = useState(false);
  // Resolves, once the earlier codes have been handled, with whether the caller expects another.
  const expectsCode = useRef(Promise.resolve(true));

  useEffect(
    () => navigation.addListener('beforeRemove', () => void expectsCode.current.then(onClose)),
    [navigation, onClose],
  );

  async function deliverCode(code: ScannedCode): Promise<boolean> {
    playCue('counted');
    recordCapturedCode(code.code);
    setCapturedCount((count) => count + 1);
    let staysOpen = false;
    try {
      staysOpen = await onCode(code);
    } catch (error) {
      showErrorNotice(error);
    }
    if (!staysOpen && navigation.isFocused()) navigation.goBack();
    return staysOpen;
  }

  function handleCode(code: ScannedCode): void {
    if (code.kind !== kind) return setHasSeenOtherKind(true);
    expectsCode.current = expectsCode.current.then((isExpected) => isExpected && deliverCode(code));
  }

  const readFilter = useReadFilter(handleCode);
  return {
    kind,
    isContinuous,
    capturedCount,
    hasSeenOtherKind: hasSeenOtherKind && capturedCount === 0,
    readFilter,
    handleCode,
  };
}

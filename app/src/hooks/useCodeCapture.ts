import { useNavigation } from '@react-navigation/native';
import type { CodeKind, ScannedCode } from '../services/scanning/scannedCode';
import { requestCodes, type CodeHandler } from '../stores/codeCaptureStore';

interface CodeCapture {
  /** Opens the camera for one code of `kind`, and resolves with null if it is closed instead. */
  captureCode: (kind: CodeKind) => Promise<ScannedCode | null>;
  /** Passes each new code of `kind` to `onCode`, one at a time, until the camera is closed. */
  captureCodes: (kind: CodeKind, onCode: CodeHandler) => Promise<void>;
}

/** Scans codes for a form. Nothing is counted or moved. */
export function useCodeCapture(): CodeCapture {
  const navigation = useNavigation();

  function openCamera(kind: CodeKind, isContinuous: boolean, onCode: CodeHandler): Promise<void> {
    const closed = requestCodes({ kind, isContinuous, onCode });
    navigation.navigate('CodeCapture');
    return closed;
  }

  return {
    captureCodes: (kind, onCode) => openCamera(kind, true, onCode),
    captureCode: async (kind) => {
      let capturedCode: ScannedCode | null = null;
      await openCamera(kind, false, (code) => {
        capturedCode = code;
        return false;
      });
      return capturedCode;
    },
  };
}

import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ALL_BARCODE_TYPES,
  parseCameraResult,
  SERIAL_BARCODE_TYPES,
  type ScannedCode,
} from '../../services/scanning/scannedCode';

interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Skips the retail formats, which on Android would hide a serial in the same frame. */
  isSerialsOnly: boolean;
  onRead: (code: ScannedCode) => void;
  onReady: () => void;
  onFailure: () => void;
}

export function CameraPreview({
  isTorchOn,
  isSerialsOnly,
  onRead,
  onReady,
  onFailure,
}: CameraPreviewProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{
        barcodeTypes: isSerialsOnly ? SERIAL_BARCODE_TYPES : ALL_BARCODE_TYPES,
      }}
      onBarcodeScanned={(result) => {
        const code = parseCameraResult(result);
        if (code) onRead(code);
      }}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

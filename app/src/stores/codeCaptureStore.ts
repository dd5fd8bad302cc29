import { create } from 'zustand';
import type { CodeKind, ScannedCode } from '../services/scanning/scannedCode';

/** Handles one code, and returns whether the camera stays open for another. */
export type CodeHandler = (code: ScannedCode) => boolean | Promise<boolean>;

export interface CodeRequest {
  kind: CodeKind;
  isContinuous: boolean;
  onCode: CodeHandler;
  onClose: () => void;
}

/** Holds the latest request, since route params must be serializable and callbacks are not. */
export const useCodeCaptureStore = create<{ request: CodeRequest | null }>(() => ({
  request: null,
}));

/** Starts a request, ends any previous one, and resolves when the camera is closed. */
export function requestCodes(request: Omit<CodeRequest, 'onClose'>): Promise<void> {
  useCodeCaptureStore.getState().request?.onClose();
  return new Promise((onClose) =>
    useCodeCaptureStore.setState({ request: { ...request, onClose } }),
  );
}

const capturedCodes: string[] = [];

export function recordCapturedCode(code: string): void {
  capturedCodes.push(code);
}

/** Returns the codes scanned into a form since the last call. They may still be in view. */
export function takeCapturedCodes(): string[] {
  return capturedCodes.splice(0);
}

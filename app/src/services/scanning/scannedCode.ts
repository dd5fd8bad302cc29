export type CodeKind = 'serial' | 'product';

export interface ScannedCode {
  /** A serial is normalized. Any other code is as it was read. */
  code: string;
  /** expo-camera's name for the barcode type. Absent for a typed code. */
  symbology?: string;
}

import { decodeLabel, type DecodedLabel, type LookupQuery } from '@reagentry/domain';
import { Platform } from 'react-native';

/** Decodes a code that was scanned or typed on this device. */
export function decodeFormCode({ code, symbology }: LookupQuery): DecodedLabel {
  // A text field drops GS1 separators, and the iOS camera sometimes does.
  const keepsSeparators = Boolean(symbology) && Platform.OS !== 'ios';
  return decodeLabel(code, symbology, { keepsSeparators });
}

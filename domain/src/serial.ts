export const SERIAL_PATTERN = /^ORG-[A-Z0-9]{8}$/;

// Omits 0, O, 1 and I. With 32 characters, a byte maps onto the alphabet without bias.
const GENERATED_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const SUFFIX_LENGTH = 8;

/** Returns the normalized serial, or null if `text` is not a serial. */
export function parseSerial(text: string): string | null {
  const serial = text.trim().toUpperCase();
  return SERIAL_PATTERN.test(serial) ? serial : null;
}

/** Generates a serial from the platform's cryptographic random source. */
export function generateSerial(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const characters = Array.from(getRandomBytes(SUFFIX_LENGTH), (byte) =>
    GENERATED_ALPHABET.charAt(byte % GENERATED_ALPHABET.length),
  );
  return `ORG-${characters.join('')}`;
}

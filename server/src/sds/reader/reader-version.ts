/**
 * Increment this in any release that changes what `parseSheet` or `getSheetIndexKeys` returns. The
 * server then reads the stored sheets again.
 */
export const READER_VERSION = 3;

export { READER_VERSION } from './reader-version';
export { SheetReadError, type SheetReadFailure } from './sheet-read-error';
export { SheetReader } from './sheet-reader';

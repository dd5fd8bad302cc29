export { SheetReadError, type SheetReadFailure } from './sheet-read-error';
export { SheetReader } from './sheet-reader';

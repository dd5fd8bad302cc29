export { SheetReadError, type SheetReadFailure } from './sheetReadError';
export { SheetReader } from './sheetReader';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Input limits shared by the app's forms and the server. */
export const LIMITS = {
  nameLength: 200,
  reasonLength: 500,
  emailLength: 254,
  codeLength: 2048,
  urlLength: 2048,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  pageSize: 100,
  scansPerSync: 1000,
  sheetBytes: 25 * BYTES_PER_MEGABYTE,
  sheetPages: 300,
  catalogBytes: 50 * BYTES_PER_MEGABYTE,
  catalogRows: 200_000,
  exportRows: 50_000,
  labelsPerJob: 3000,
} as const;

export const SDS_ERRORS = {
  sds_rejected: { status: 409, message: 'This sheet was rejected for this product.' },
} as const;

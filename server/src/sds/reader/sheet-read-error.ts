import { LIMITS } from '@reagentry/domain';

const MAX_MEGABYTES = LIMITS.sheetBytes / 1024 ** 2;

const USER_MESSAGES = {
  broken: 'This file is not a PDF, or it is damaged.',
  locked: 'This PDF is locked with a password. Use a copy that opens without one.',
  too_many_pages: `This PDF has more than ${LIMITS.sheetPages} pages.`,
  too_large: `This file is larger than ${MAX_MEGABYTES} MB.`,
  out_of_memory: 'This PDF is too complex to read.',
  timed_out: 'This PDF took too long to read.',
};

export type SheetReadFailure = keyof typeof USER_MESSAGES;

/** A failure caused by the file, not by the server. `message` can be shown to users. */
export class SheetReadError extends Error {
  override readonly name = 'SheetReadError';

  constructor(readonly reason: SheetReadFailure) {
    super(USER_MESSAGES[reason]);
  }
}

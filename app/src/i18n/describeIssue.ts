import { SERIAL_PATTERN } from '@reagentry/domain';
import { t } from 'i18next';
import type { z } from 'zod';

/** The zod error map for forms. A message set on the schema itself takes precedence. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if ((issue.input ?? '') === '') return t('validation.required');

  switch (issue.code) {
    case 'too_small':
      return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        limit: issue.minimum.toLocaleString(),
      });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        limit: issue.maximum.toLocaleString(),
      });
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.integer');
      if (issue.expected === 'number') return t('validation.number');
      break;
    case 'invalid_format':
      if (issue.format === 'email') return t('validation.email');
      if (issue.format === 'date') return t('validation.date');
      if (issue.pattern === String(SERIAL_PATTERN)) return t('validation.serial');
      break;
  }
  return t('validation.invalid');
}

import { SERIAL_PATTERN } from '@reagentry/domain';
import type { z } from 'zod';
import { i18n } from './index';

/** The zod error map for forms. A message set on the schema itself takes precedence. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if ((issue.input ?? '') === '') return i18n.t('validation.required');

  switch (issue.code) {
    case 'too_small':
      return i18n.t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        limit: issue.minimum.toLocaleString(),
      });
    case 'too_big':
      return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        limit: issue.maximum.toLocaleString(),
      });
    case 'invalid_type':
      if (issue.expected === 'int') return i18n.t('validation.integer');
      if (issue.expected === 'number') return i18n.t('validation.number');
      break;
    case 'invalid_format':
      if (issue.format === 'email') return i18n.t('validation.email');
      if (issue.format === 'date') return i18n.t('validation.date');
      if (issue.pattern === String(SERIAL_PATTERN)) return i18n.t('validation.serial');
      break;
  }
  return i18n.t('validation.invalid');
}

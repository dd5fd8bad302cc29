import { dateSchema, emailSchema, nameSchema, serialSchema } from '@reagentry/domain';
import { z } from 'zod';
import { describeIssue } from './describeIssue';

it.each([
  ['a missing name', nameSchema, undefined, 'This field is required.'],
  ['a name of only spaces', nameSchema, '   ', 'This field is required.'],
  ['a name over the limit', nameSchema, 'a'.repeat(201), 'Use at most 200 characters.'],
  ['an empty email', emailSchema, '', 'This field is required.'],
  ['a malformed email', emailSchema, 'user@', 'Enter an email address such as name@example.com.'],
  ['a short serial', serialSchema, 'ORG-12', 'A serial is ORG- followed by 8 letters or digits.'],
  ['a nonexistent date', dateSchema, '2030-02-30', expect.stringContaining('year-month-day')],
  ['a fractional count', z.int(), 1.5, 'Enter a whole number.'],
  ['a count below the minimum', z.int().min(1), 0, 'Enter 1 or more.'],
  ['a count above the maximum', z.int().max(30), 31, 'Enter 30 or less.'],
  ['an issue with its own message', z.string().min(2, 'Too short'), 'a', 'Too short'],
])('describes %s', (_description, schema, input, expectedMessage) => {
  const { error } = schema.safeParse(input, { error: describeIssue });

  expect(error?.issues[0].message).toEqual(expectedMessage);
});

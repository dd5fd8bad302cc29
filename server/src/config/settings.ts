import { z } from 'zod';

/** A fault that the operator can fix; it is printed without a stack trace. */
export class SetupError extends Error {}

export interface HttpSourceSettings {
  urlTemplate: string;
  headers: Record<string, string>;
  /** Maps each of our field names to its dot path in the source's reply. */
  fields: Record<string, string>;
}

const stringMapSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'must be a JSON object of strings' });
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.string()))
  .default({});

const listSchema = z.string().transform((text) =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const trustProxySchema = z.union(
  [
    // `true` means one hop: trusting every hop would let clients forge their address.
    z.literal('true').transform(() => 1),
    z.coerce.number().int().min(1),
    listSchema.pipe(z.array(proxyAddressSchema)),
  ],
  'must be a list of IP addresses or CIDR ranges, a number of proxies, or true',
);

function createUrlTemplateSchema(...placeholders: string[]): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .refine((url) => /^https?:/.test(url) && URL.canParse(url), 'must be an http(s) URL')
    .refine(
      (url) => placeholders.every((placeholder) => url.includes(placeholder)),
      `must contain ${placeholders.join(' and ')}`,
    )
    .optional();
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
});

export const accountSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: z
    .string()
    .refine((url) => url.startsWith('https://') && URL.canParse(url), 'must be an https URL')
    .transform((url) => url.replace(/\/+$/, '')),
});

export const serverSettingsSchema = accountSettingsSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: trustProxySchema.optional(),
    SMTP_URL: z
      .string()
      .refine((url) => /^smtps?:\/\//.test(url) && URL.canParse(url), 'must be an smtp(s):// URL'),
    MAIL_FROM: z.string().includes('@', 'must be an email address'),
    LOOKUP_URL: createUrlTemplateSchema('{barcode}'),
    LOOKUP_HEADERS: stringMapSchema,
    LOOKUP_FIELDS: stringMapSchema,
    SDS_SEARCH_URL: createUrlTemplateSchema('{manufacturer}', '{query}'),
    SDS_SEARCH_HEADERS: stringMapSchema,
    SDS_SEARCH_FIELDS: stringMapSchema,
    TRUSTED_SOURCE_HOSTS: listSchema
      .pipe(z.array(z.string().regex(/^[^/]+:\d+$/, 'must be a list of host:port')))
      .default([]),
  })
  .refine((settings) => Boolean(settings.TLS_CERT_FILE) === Boolean(settings.TLS_KEY_FILE), {
    message: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  })
  .refine((settings) => settings.TLS_CERT_FILE ?? settings.TRUST_PROXY, {
    message: 'Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUST_PROXY if a proxy does',
  });
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${String(path[0])}: ${message}` : message,
  );
  throw new SetupError(`Invalid settings:\n  ${lines.join('\n  ')}`);
}

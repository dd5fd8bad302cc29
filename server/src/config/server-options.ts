import type { LogLevel } from '@nestjs/common';
import type { LookupSource } from '../lookup/lookup-source';
import type { Mailer } from '../mail/mailer';
import type { SdsSource } from '../sds/sds-source';

/** The settings and parts that an entry point hands to `createServer`. */
export interface ServerOptions {
  databaseUrl: string;
  /** The address used in mails and document links, without a trailing slash. */
  publicUrl: string;
  tls?: { cert: Buffer; key: Buffer };
  /** The number of proxies in front of the server, or their addresses. */
  trustProxy?: number | string[];
  /** The `host:port` pairs that may be private addresses or plain http. */
  trustedSourceHosts: string[];
  logLevel: LogLevel;
  mailer: Mailer;
  /** Asked after the organization's products and catalog. */
  lookupSources: LookupSource[];
  /** Asked in addition to the organization's library and catalog links. */
  sdsSources: SdsSource[];
}

export const SERVER_OPTIONS = Symbol('ServerOptions');

import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { ServerOptions } from '@reagentry/server/src/config/server-options';
import { createServer } from '@reagentry/server/src/create-server';
import { barcodeMapSource } from '../stand-ins/server/barcode-map-source';

type StandInServerOptions = Pick<ServerOptions, 'databaseUrl' | 'publicUrl' | 'mailer'> &
  Partial<Pick<ServerOptions, 'lookupSources' | 'sdsSources'>>;

/** Builds the real server with the barcode map and the sample sheets among its sources. */
export async function createStandInServer({
  lookupSources = [],
  sdsSources = [],
  ...options
}: StandInServerOptions): Promise<NestFastifyApplication> {
  return createServer({
    ...options,
    logLevel: 'warn',
    trustedSourceHosts: [],
    lookupSources: [barcodeMapSource, ...lookupSources],
    sdsSources,
  });
}

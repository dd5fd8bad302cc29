import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { ServerOptions } from '@reagentry/server/src/config/server-options';
import { createServer } from '@reagentry/server/src/create-server';
import { barcodeMapSource } from '../stand-ins/server/barcode-map-source';
import { startSampleSdsSource } from '../stand-ins/server/sds/sample-sds-source';

type StandInServerOptions = Pick<ServerOptions, 'databaseUrl' | 'publicUrl' | 'mailer'> &
  Partial<Pick<ServerOptions, 'lookupSources'>>;

/** Builds the real server with the barcode map and the sample sheets among its sources. */
export async function createStandInServer({
  lookupSources = [],
  ...options
}: StandInServerOptions): Promise<NestFastifyApplication> {
  const sampleSheets = await startSampleSdsSource();
  const server = await createServer({
    ...options,
    logLevel: 'warn',
    trustedSourceHosts: [sampleSheets.host],
    lookupSources: [barcodeMapSource, ...lookupSources],
    sdsSources: [sampleSheets.source],
  });
  server
    .getHttpAdapter()
    .getInstance()
    .addHook('onClose', () => sampleSheets.stop());
  return server;
}

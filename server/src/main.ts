import { readFileSync } from 'node:fs';
import { Logger } from '@nestjs/common';
import { createHttpLookupSource } from './adapters/http-lookup-source';
import { createHttpSdsSource } from './adapters/http-sds-source';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { runCommand } from './cli/run-command';
import { readSettings, type ServerSettings, serverSettingsSchema } from './config/settings';
import { createServer } from './create-server';
import type { LookupSource } from './lookup/lookup-source';
import type { SdsSource } from './sds/sds-source';

function createLookupSources(settings: ServerSettings): LookupSource[] {
  const { LOOKUP_URL: urlTemplate, LOOKUP_HEADERS: headers, LOOKUP_FIELDS: fields } = settings;
  if (!urlTemplate) return [];
  return [createHttpLookupSource({ urlTemplate, headers, fields }, settings.TRUSTED_SOURCE_HOSTS)];
}

function createSdsSources(settings: ServerSettings): SdsSource[] {
  const {
    SDS_SEARCH_URL: urlTemplate,
    SDS_SEARCH_HEADERS: headers,
    SDS_SEARCH_FIELDS: fields,
  } = settings;
  if (!urlTemplate) return [];
  return [createHttpSdsSource({ urlTemplate, headers, fields }, settings.TRUSTED_SOURCE_HOSTS)];
}

await runCommand(async () => {
  const settings = readSettings(serverSettingsSchema);
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = settings;

  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    tls:
      certFile && keyFile
        ? { cert: readFileSync(certFile), key: readFileSync(keyFile) }
        : undefined,
    trustProxy: settings.TRUST_PROXY,
    trustedSourceHosts: settings.TRUSTED_SOURCE_HOSTS,
    logLevel: 'log',
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    lookupSources: createLookupSources(settings),
    sdsSources: createSdsSources(settings),
  });
  server.enableShutdownHooks();
  await server.listen(settings.PORT, settings.HOST);
  Logger.log(`Listening on ${settings.HOST}:${new URL(await server.getUrl()).port}`, 'Server');
});

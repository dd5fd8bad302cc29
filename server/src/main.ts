import { readFileSync } from 'node:fs';
import { Logger } from '@nestjs/common';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { runCommand } from './cli/run-command';
import { readSettings, serverSettingsSchema } from './config/settings';
import { createServer } from './create-server';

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
    lookupSources: [],
    sdsSources: [],
  });
  server.enableShutdownHooks();
  await server.listen(settings.PORT, settings.HOST);
  Logger.log(`Listening on ${settings.HOST}:${new URL(await server.getUrl()).port}`, 'Server');
});

import { runNpmScript } from '../../dev/testing/production-server';
import { expect, test } from './support/fixtures';

test('the server names each missing setting and exits', async () => {
  const result = runNpmScript('start', [], { DATABASE_URL: '', SMTP_URL: '' });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL: is required.*SMTP_URL: is required/s),
  });
});

test('the server does not start with neither TLS nor TRUST_PROXY', async () => {
  const result = runNpmScript('start', [], {
    DATABASE_URL: 'postgresql://%2Fnonexistent/reagentry',
    SMTP_URL: 'smtp://mail.reagentry.test',
    TRUST_PROXY: '',
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/TLS_CERT_FILE.*TRUST_PROXY/),
  });
});

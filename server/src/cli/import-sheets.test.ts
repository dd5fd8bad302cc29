import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { renderAcetoneSheet } from '@reagentry/dev/testing/sample-documents';
import { findSdsMatch } from '@reagentry/dev/testing/sds-api';
import { expect, onTestFinished, test } from 'vitest';
import { setUpSdsTestServer } from '../sds/test/sds-test-server';

const { server, createAcetoneOrganization } = setUpSdsTestServer();
const SCRIPT_PATH = fileURLToPath(new URL('import-sheets.ts', import.meta.url));
const sheet = await renderAcetoneSheet();

async function runImport(email: string, contentByPath: Record<string, Buffer | string>) {
  const directory = await mkdtemp(join(tmpdir(), 'reagentry-sheets-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, content] of Object.entries(contentByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  return promisify(execFile)(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', SCRIPT_PATH, '--admin-email', email, directory],
    { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
  );
}

test('imports PDFs at any depth, and skips hidden and other files', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  const { stdout } = await runImport(admin.user.email, {
    'solvents/Acetone.PDF': sheet,
    'solvents/._Acetone.PDF': 'Finder metadata',
    'notes.txt': 'Sheets from the store room',
  });
  expect(stdout).toBe(
    '[1/1] solvents/Acetone.PDF: added (Acetone, Halvern Scientific, 2024-09-23)\n1 added\n',
  );
  expect(await findSdsMatch(admin, productId)).toMatchObject({ source: 'SDS library' });
});

test('a broken file fails the command but not the other files', async () => {
  const { admin } = await server.createOrganization();
  await expect(runImport(admin.user.email, { 'a.pdf': '', 'b.pdf': sheet })).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('a.pdf: failed (This file is not a PDF, or it is damaged.)'),
  });
  expect((await admin.get('/sds-documents')).items).toMatchObject([{ filename: 'b.pdf' }]);
});

test('refuses a member’s address', async () => {
  const { member } = await server.createOrganization();
  await expect(runImport(member.user.email, { 'a.pdf': sheet })).rejects.toThrow('No admin has');
});

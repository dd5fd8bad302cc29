import { REFUSED_MAIL_DOMAIN } from '@reagentry/dev/testing/smtp-inbox';
import type { TestOrganization } from '@reagentry/dev/testing/test-organization';
import type { ExportJob } from '@reagentry/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { createServer } from '../create-server';

const server = setUpTestServer();
const POLL_OPTIONS = { timeout: 50_000 };

async function startExport({ member, room }: TestOrganization, recipient = member.user.email) {
  const input = { scopeType: 'room', scopeId: room.id, recipient };
  const { id } = await member.post<ExportJob>('/exports', input);
  return { id, recipient, fetchJob: () => member.get<ExportJob>(`/exports/${id}`) };
}

/** Runs `assignments` on the queue's own record of a job. */
async function updateQueueEntry(jobId: string, assignments: string) {
  const sql = `UPDATE pgboss.job SET ${assignments} WHERE data->>'jobId' = $1`;
  await server.query(sql, [jobId]);
}

async function readQueueEntry(jobId: string) {
  const [entry] = await server.query(`SELECT * FROM pgboss.job WHERE data->>'jobId' = $1`, [jobId]);
  return entry;
}

/** Starts an export while the mail server is down, and waits for its first attempt to fail. */
async function startExportDuringOutage(org: TestOrganization, recipient?: string) {
  await server.inbox.stop();
  onTestFinished(async () => {
    await server.inbox.stop();
    await server.inbox.start();
  });
  const startedExport = await startExport(org, recipient);
  await expect.poll(startedExport.fetchJob, POLL_OPTIONS).not.toMatchObject({ error: null });
  return startedExport;
}

describe('a mail job', () => {
  it('is marked sent once the mail server has the message', async () => {
    const { recipient, fetchJob } = await startExport(await server.createOrganization());

    await expect.poll(fetchJob, POLL_OPTIONS).toMatchObject({ status: 'sent' });

    expect(server.inbox.findMessages(recipient)).toHaveLength(1);
  });

  it('fails with the cause if the mail server refuses it for good', async () => {
    const org = await server.createOrganization();

    const { fetchJob } = await startExport(org, `nobody@${REFUSED_MAIL_DOMAIN}`);

    await expect
      .poll(fetchJob, POLL_OPTIONS)
      .toMatchObject({ status: 'failed', error: expect.stringContaining('No such mailbox') });
  });

  it('is not sent by a second server while a slow attempt is still running', async () => {
    const secondServer = await (await createServer(server.options)).init();
    const mailServer = { accept: () => {} };
    const send = vi
      .spyOn(server.options.mailer, 'send')
      .mockImplementationOnce(() => new Promise((resolve) => (mailServer.accept = resolve)));
    onTestFinished(async () => {
      send.mockRestore();
      await secondServer.close();
    });
    const { id, fetchJob } = await startExport(await server.createOrganization());
    await expect.poll(() => send, POLL_OPTIONS).toHaveBeenCalled();

    // This is what the queue does to an attempt that it presumes dead.
    await updateQueueEntry(id, `state = 'retry'`);
    await expect.poll(() => readQueueEntry(id), POLL_OPTIONS).not.toMatchObject({ output: null });
    mailServer.accept();

    await expect.poll(fetchJob, POLL_OPTIONS).toMatchObject({ status: 'sent' });
    expect(send).toHaveBeenCalledOnce();
  });
});

describe('while the mail server is down, a mail job', () => {
  it('stays queued with the cause, and is sent when the server returns', async () => {
    const { recipient, fetchJob } = await startExportDuringOutage(
      await server.createOrganization(),
    );
    expect(await fetchJob()).toMatchObject({
      status: 'queued',
      error: 'The mail server could not be reached.',
    });

    await server.inbox.start();

    await expect.poll(fetchJob, POLL_OPTIONS).toMatchObject({ status: 'sent', error: null });
    expect(server.inbox.findMessages(recipient)).toHaveLength(1);
  });

  it('fails after its last attempt', async () => {
    const { id, fetchJob } = await startExportDuringOutage(await server.createOrganization());

    await updateQueueEntry(id, 'retry_limit = retry_count + 1');

    await expect.poll(fetchJob, POLL_OPTIONS).toMatchObject({ status: 'failed' });
  });

  it('fails if its creator is deleted', async () => {
    const org = await server.createOrganization();
    const { id } = await startExportDuringOutage(org, 'auditor@outside.test');

    await org.admin.delete(`/users/${org.member.user.id}`);

    await expect
      .poll(() => org.admin.get(`/exports/${id}`), POLL_OPTIONS)
      .toMatchObject({ status: 'failed', error: 'The user who asked for it was removed.' });
  });
});

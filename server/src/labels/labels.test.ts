import type { SignedInCaller } from '@reagentry/dev/testing/api-caller';
import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { type LabelSource, SERIAL_PATTERN } from '@reagentry/domain';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { readLabelPdf } from './test/read-label-pdf';

const server = setUpTestServer();

async function setUpSession() {
  const org = await server.createOrganization();
  const counter = new InventoryClient(org.member);
  const [container] = await counter.seedContainers(org.shelf);
  return { ...org, counter, container, session: await counter.startSession(org.shelf) };
}

function requestLabels(caller: SignedInCaller, source: LabelSource, startPosition?: number) {
  return caller.request('POST', '/labels', { source, template: 'averyL7160', startPosition });
}

async function receiveLabels(caller: SignedInCaller, source: LabelSource, startPosition?: number) {
  await requestLabels(caller, source, startPosition);
  const { attachments } = await server.waitForMail(caller.user.email);
  const pages = await readLabelPdf(attachments[0].content);
  return { pages, serials: pages.flatMap(({ codes }) => codes.map(({ text }) => text)) };
}

describe('mailed labels', () => {
  it('fill the rest of each sheet with distinct blank serials', async () => {
    const { member } = await server.createOrganization();

    const { pages, serials } = await receiveLabels(member, { kind: 'blank', sheetCount: 2 }, 20);

    expect(pages.map(({ codes }) => codes.length)).toEqual([2, 21]);
    expect(new Set(serials.filter((serial) => SERIAL_PATTERN.test(serial))).size).toBe(23);
  });

  it('of a session are for its new containers that are still active', async () => {
    const { member, counter, container, session } = await setUpSession();
    await counter.countContainer(session, container);
    await counter.disposeContainer(await counter.createContainer(session));
    const { serial } = await counter.createContainer(session);

    const { serials } = await receiveLabels(member, { kind: 'session', sessionId: session.id });

    expect(serials).toEqual([serial]);
  });

  it("reprint one container's serial with its product", async () => {
    const { member, container } = await setUpSession();

    const { pages } = await receiveLabels(member, { kind: 'container', containerId: container.id });

    expect(pages).toMatchObject([
      {
        codes: [{ text: container.serial }],
        textLines: [container.serial, 'Acetone', '500 mL · Norvale Chemical'],
      },
    ]);
  });
});

describe('label requests', () => {
  it('answer 409 for a session with no new containers', async () => {
    const { member, session } = await setUpSession();

    const reply = await requestLabels(member, { kind: 'session', sessionId: session.id });

    expect(reply).toMatchObject({ status: 409, body: { code: 'no_labels' } });
  });

  it.each([
    ['too many sheets', 101, 1],
    ['a start past the end of the sheet', 1, 22],
  ])('answer 400 for %s', async (_fault, sheetCount, startPosition) => {
    const { member } = await server.createOrganization();

    const reply = await requestLabels(member, { kind: 'blank', sheetCount }, startPosition);

    expect(reply.status).toBe(400);
  });

  it("answer 404 for another organization's container", async () => {
    const [{ container }, { admin }] = [await setUpSession(), await server.createOrganization()];

    const reply = await requestLabels(admin, { kind: 'container', containerId: container.id });

    expect(reply.status).toBe(404);
  });
});

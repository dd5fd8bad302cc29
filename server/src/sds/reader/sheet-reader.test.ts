import { LIMITS } from '@reagentry/domain';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SheetReader } from './sheet-reader';
import { drawText, positionText, renderPdf } from './test/sample-pdf';
import { buildSheetText } from './test/sample-text';

function renderSheet(productName = 'Zinc Primer', options = {}) {
  const identification = `Product name: ${productName}\n    Company: Northfield Inc.`;
  const items = positionText(buildSheetText({ identification }));
  return renderPdf((document) => drawText(document, items), options);
}

function renderBlankPages(pageCount) {
  return renderPdf((document) => {
    for (let index = 1; index < pageCount; index += 1) document.addPage();
  });
}

/** Overwrites the header of every page object but the first. */
async function renderDamagedPages() {
  let pageCount = 0;
  const source = (await renderBlankPages(4)).toString('latin1');
  const damagedSource = source.replace(/\d+ 0 obj(?=\s*<<\s*\/Type \/Page\b)/g, (header) => {
    pageCount += 1;
    return pageCount === 1 ? header : 'x'.repeat(header.length);
  });
  return Buffer.from(damagedSource, 'latin1');
}

function createReader(options) {
  const reader = new SheetReader({ processCount: 1, ...options });
  onTestFinished(() => reader.onModuleDestroy());
  return reader;
}

describe('SheetReader', () => {
  const reader = new SheetReader({ processCount: 2 });
  afterAll(() => reader.onModuleDestroy());

  it('gives each concurrent caller the facts of its own file', async () => {
    const names = ['Primer', 'Thinner', 'Lacquer', 'Sealant', 'Degreaser'];
    const facts = await Promise.all(
      names.map(async (name) => reader.readSheet(await renderSheet(name))),
    );
    expect(facts.map(({ productName }) => productName)).toEqual(names);
  });

  it('reads a PDF without text at the page limit', async () => {
    expect(await reader.readSheet(await renderBlankPages(LIMITS.sheetPages))).toMatchObject({
      isSds: null,
      pageCount: LIMITS.sheetPages,
      textFingerprint: null,
    });
  });

  it.each([
    ['an empty file', 'broken', async () => Buffer.alloc(0)],
    ['a web page', 'broken', async () => Buffer.from('<html>Not found</html>')],
    ['a truncated PDF', 'broken', async () => (await renderSheet()).subarray(0, 300)],
    ['a damaged page object', 'broken', renderDamagedPages],
    ['a password', 'locked', () => renderSheet('Primer', { userPassword: 'secret' })],
    ['one page too many', 'too_many_pages', () => renderBlankPages(LIMITS.sheetPages + 1)],
    ['one byte too many', 'too_large', async () => Buffer.alloc(LIMITS.sheetBytes + 1)],
  ])('rejects %s as %s', async (_, reason, createFile) => {
    await expect(reader.readSheet(await createFile())).rejects.toMatchObject({ reason });
  });

  it('rejects a read that exceeds timeoutMs', async () => {
    const bytes = await renderBlankPages(LIMITS.sheetPages);
    await expect(createReader({ timeoutMs: 1 }).readSheet(bytes)).rejects.toMatchObject({
      reason: 'timed_out',
    });
  });

  it('rejects a read that exceeds maxMemoryBytes', async () => {
    const bytes = await renderPdf((document) => document.text('word '.repeat(200_000)));
    await expect(createReader({ maxMemoryBytes: 1 }).readSheet(bytes)).rejects.toMatchObject({
      reason: 'out_of_memory',
    });
  });

  it('replaces a process that has stopped', async () => {
    const bytes = await renderSheet();
    const shortLivedReader = createReader({ idleTimeoutMs: 1000 });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    await shortLivedReader.readSheet(bytes);
    vi.advanceTimersByTime(1000);

    expect(await shortLivedReader.readSheet(bytes)).toMatchObject({ isSds: true });
  });

  it('rejects running and queued reads on shutdown', async () => {
    const bytes = await renderSheet();
    const closingReader = createReader({});
    const reads = Promise.allSettled([bytes, bytes].map((file) => closingReader.readSheet(file)));

    closingReader.onModuleDestroy();

    expect((await reads).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });
});

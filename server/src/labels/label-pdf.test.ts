import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { generateSerial } from '@reagentry/domain';
import { describe, expect, it } from 'vitest';
import { renderLabelPdf } from './label-pdf';
import { readLabelPdf } from './test/read-label-pdf';

function buildLabels(count: number, name: string | null = null) {
  return Array.from({ length: count }, (_, index) => ({
    serial: generateSerial((length) => hash('sha256', `${index}`, 'buffer').subarray(0, length)),
    name,
    details: name ? '500 g · Acme' : '',
  }));
}

// `lastLabel` is in millimeters, worked out from each sheet's margins and pitch.
describe.each([
  { template: 'avery5160', labelCount: 30, lastLabel: { left: 144.5, centerY: 254 } },
  { template: 'averyL7160', labelCount: 21, lastLabel: { left: 139.25, centerY: 262.8 } },
] as const)('a sheet of $template', ({ template, labelCount, lastLabel }) => {
  async function renderPages(labels: ReturnType<typeof buildLabels>, startPosition = 1) {
    return readLabelPdf(await renderLabelPdf(labels, { template, startPosition }));
  }

  it('decodes to every one of its serials at 150 dpi', async () => {
    const labels = buildLabels(labelCount, 'Potassium sodium tartrate tetrahydrate '.repeat(5));

    const pages = await renderPages(labels);

    expect(pages.map(({ codes }) => codes.map(({ text }) => text).sort())).toEqual([
      labels.map(({ serial }) => serial).sort(),
    ]);
  });

  it('starts on the first free label and continues on a new page', async () => {
    const [firstPage, secondPage] = await renderPages(buildLabels(3), labelCount);

    const codeCenterX = lastLabel.left + 12.3;
    expect(firstPage.codes).toMatchObject([
      { x: expect.closeTo(codeCenterX, 0), y: expect.closeTo(lastLabel.centerY, 0) },
    ]);
    expect(secondPage.codes).toHaveLength(2);
  });

  it.each([
    'Éther, "sec"',
    'Żółć, ığş, ệ',
    'β-Αιθανόλη',
    'H₂SO₄ ≥98 %',
    '无水乙醇（AR）',
    'アセトン 特級',
    '아세톤 Acetone',
  ])('prints %s', async (name) => {
    const labels = buildLabels(1, name);

    const [page] = await renderPages(labels);

    expect(page.textLines).toEqual([labels[0].serial, name, '500 g · Acme']);
  });

  it('prints an ellipsis for words that no font can print', async () => {
    const [page] = await renderPages(buildLabels(1, 'Acetone शुद्ध एसीटोन 99%'));

    expect(page.textLines).toContain('Acetone … 99%');
  });

  it('prints line breaks and tabs as spaces', async () => {
    const [page] = await renderPages(buildLabels(1, 'Buffer\r\npH\t7'));

    expect(page.textLines).toContain('Buffer pH 7');
  });

  it.each(['W', '酸'])('ends a run of %s that does not fit with an ellipsis', async (character) => {
    const [page] = await renderPages(buildLabels(1, character.repeat(200)));

    expect(page.textLines.at(-2).slice(-2)).toBe(`${character}…`);
  });
});

it('yields to the event loop for each label', async () => {
  const labels = buildLabels(90);
  const rendering = renderLabelPdf(labels, { template: 'avery5160', startPosition: 1 });

  let iterationCount = 0;
  while (!(await Promise.race([rendering, setImmediate()]))) iterationCount++;

  expect(iterationCount).toBeGreaterThanOrEqual(labels.length - 1);
});

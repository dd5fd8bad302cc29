import { hash } from 'node:crypto';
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

  it.each(['Éther, "sec"', 'Żółć, ığş, ệ', 'β-Αιθανόλη', 'H₂SO₄ ≥98 %'])(
    'prints %s',
    async (name) => {
      const labels = buildLabels(1, name);

      const [page] = await renderPages(labels);

      expect(page.textLines).toEqual([labels[0].serial, name, '500 g · Acme']);
    },
  );

  it('prints line breaks and tabs as spaces', async () => {
    const [page] = await renderPages(buildLabels(1, 'Buffer\r\npH\t7'));

    expect(page.textLines).toContain('Buffer pH 7');
  });

  it('ends a name that does not fit with an ellipsis', async () => {
    const [page] = await renderPages(buildLabels(1, 'W'.repeat(200)));

    expect(page.textLines.at(-2)).toMatch(/W…$/);
  });
});

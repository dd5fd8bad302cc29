import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawText, positionText, renderPdf } from '../test/sample-pdf';
import { extractPages } from './extract-pages';

const TABLE = positionText(`
    Product name     Zinc Primer
    Product code     ZP-100`);
const TABLE_CELLS = [
  ['Product name', 'Zinc Primer'],
  ['Product code', 'ZP-100'],
];

async function extractCells(draw, options?) {
  const [page] = await extractPages(await renderPdf(draw, options));
  return page.map((line) => line.map(({ text }) => text));
}

describe('extractPages', () => {
  it('orders text by position, whatever the drawing order', async () => {
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(TABLE, { minLength: TABLE.length }), async (items) => {
        expect(await extractCells((document) => drawText(document, items))).toEqual(TABLE_CELLS);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  it('reads overprinted text once', async () => {
    const items = [...TABLE, ...TABLE.map((item) => ({ ...item, x: item.x + 0.3 }))];
    expect(await extractCells((document) => drawText(document, items))).toEqual(TABLE_CELLS);
  });

  it('reads a rotated page', async () => {
    const cells = await extractCells((document) =>
      drawText(document.rotate(90, { origin: [200, 200] }), TABLE),
    );
    expect(cells).toEqual(TABLE_CELLS);
  });

  it('keeps a diagonal watermark out of the lines that it crosses', async () => {
    const cells = await extractCells((document) => {
      drawText(document, TABLE);
      drawText(document.rotate(30, { origin: [80, 14] }), [{ text: 'COPY', x: 80, y: 14 }]);
    });
    expect(cells).toEqual([...TABLE_CELLS, ['COPY']]);
  });

  it('reads a PDF that restricts copying but opens without a password', async () => {
    const options = { ownerPassword: 'owner', permissions: { copying: false } };
    expect(await extractCells((document) => drawText(document, TABLE), options)).toEqual(
      TABLE_CELLS,
    );
  });
});

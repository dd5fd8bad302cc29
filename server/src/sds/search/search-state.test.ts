import { renderAcetoneSheet } from '@reagentry/dev/testing/sample-documents';
import { findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { describe, expect, test } from 'vitest';
import { setUpSdsTestServer } from '../test/sds-test-server';
import { MAX_SHEETS_PER_KEY } from './search-state';

const COPY_SHEET_SQL = `
  WITH copies AS (
    INSERT INTO sds_documents (org_id, content_hash, facts, content)
    SELECT org_id, gen_random_uuid(), facts, '' FROM sds_documents, generate_series(1, $2)
    WHERE id = $1 RETURNING org_id, id
  ), entries AS (
    INSERT INTO sds_library_entries (org_id, document_id, filename, search_text)
    SELECT org_id, id, 'copy.pdf', '' FROM copies
  )
  INSERT INTO sds_library_keys (org_id, document_id, key)
  SELECT copies.org_id, id, key FROM copies, sds_library_keys WHERE document_id = $1`;

const { server } = setUpSdsTestServer();
const sheet = await renderAcetoneSheet({ name: 'Velox 2015 Marine', partNumber: 'HS-1040' });

/** Returns the match for `partNumber` in a library that holds `sheet` `sheetCount` times. */
async function findAmongCopies(partNumber: string, sheetCount: number) {
  const { admin } = await server.createOrganization();
  const document = await uploadSheet(admin, sheet);
  await server.query(COPY_SHEET_SQL, [document.id, sheetCount - 1]);
  const product = await admin.post('/products', {
    name: 'Velox',
    manufacturer: 'Halvern',
    partNumber,
  });
  return findSdsMatch(admin, product.id);
}

describe('library keys', () => {
  test('an unlabelled code finds a sheet while few sheets share it', async () => {
    expect(await findAmongCopies('2015', MAX_SHEETS_PER_KEY)).toMatchObject({
      matchedValue: '2015',
    });
  });

  test('an unlabelled code is ignored when many sheets share it', async () => {
    expect(await findAmongCopies('2015', MAX_SHEETS_PER_KEY + 1)).toBeNull();
  });

  test('a labelled part number finds a sheet however many share it', async () => {
    expect(await findAmongCopies('HS-1040', MAX_SHEETS_PER_KEY + 1)).toMatchObject({
      matchedValue: 'HS-1040',
    });
  });
});

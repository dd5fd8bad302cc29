import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { ACETONE, renderAcetoneSheet } from '@reagentry/dev/testing/sample-documents';
import { findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';

export const BARCODE = '036000291452';
export const CATALOG_CSV = 'Name,Manufacturer\nToluene,Norvale Chemical\n';
export const SHEET_PDF = await renderAcetoneSheet();

/** Creates an organization with one record of each kind. `ids` holds what identifies them. */
export async function createPopulatedOrganization(server) {
  const org = await server.createOrganization();
  const { admin } = org;
  const inventory = new InventoryClient(admin);

  const product = await admin.post('/products', { ...ACETONE, barcode: BARCODE });
  await admin.post('/products', { ...ACETONE, barcode: 'SECOND-CODE' });
  const barcodes = await admin.get(`/products/${product.id}/barcodes`);
  const session = await inventory.startSession(org.room);
  const container = await inventory.createContainer(session, { productId: product.id });
  const document = await uploadSheet(admin, SHEET_PDF);
  const match = await findSdsMatch(admin, product.id);
  const exportJob = await org.member.post('/exports', {
    scopeType: 'room',
    scopeId: org.room.id,
    recipient: org.member.user.email,
  });
  const labelJob = await org.member.post('/labels', {
    source: { kind: 'container', containerId: container.id },
    template: 'avery5160',
  });

  const ids = {
    user: org.member.user.id,
    room: org.room.id,
    shelf: org.shelf.id,
    product: product.id,
    barcode: barcodes.items.find(({ barcode }) => barcode === 'SECOND-CODE').id,
    session: session.id,
    container: container.id,
    serial: container.serial,
    document: document.id,
    documentUrl: match.documentUrl,
    exportJob: exportJob.id,
    labelJob: labelJob.id,
  };
  return { ...org, ids };
}

import { createHttpLookupSource } from '@reagentry/server/src/adapters/http-lookup-source';
import type { LookupSource } from '@reagentry/server/src/lookup/lookup-source';
import { startLoopbackServer } from './loopback-server';

export const STALLED_BARCODE = '899875000013';

/** Sends `STALLED_BARCODE` through the HTTP adapter to a local service that never answers. */
export const stalledLookupSource: LookupSource = {
  async lookup(barcode) {
    if (barcode !== STALLED_BARCODE) return null;
    const service = await startLoopbackServer(() => undefined);
    const settings = { urlTemplate: `${service.url}/{barcode}`, headers: {}, fields: {} };
    try {
      return await createHttpLookupSource(settings, [service.host]).lookup(barcode);
    } finally {
      await service.stop();
    }
  },
};

import { toComparisonKey } from '@reagentry/domain';
import type { SdsSource } from '@reagentry/server/src/sds/sds-source';
import { type LoopbackServer, startLoopbackServer } from '../../../testing/loopback-server';
import { renderSampleSheet } from './render-sheet';
import { SAMPLE_SHEETS } from './sample-sheets';
import type { SampleSheet } from './sheet-sections';

export interface SampleSdsSource extends LoopbackServer {
  source: SdsSource;
}

function getSheetPath({ partNumber, revisionDate }: SampleSheet): string {
  return `/${partNumber}_${revisionDate}.pdf`;
}

function isSheetFor(sheet: SampleSheet, manufacturer: string, query: string): boolean {
  const queryKeys = [sheet.partNumber ?? '', sheet.name].map(toComparisonKey);
  return (
    toComparisonKey(sheet.manufacturer) === toComparisonKey(manufacturer) &&
    queryKeys.includes(toComparisonKey(query))
  );
}

/** Serves the sample sheets on loopback. The server must list `host` in `trustedSourceHosts`. */
export async function startSampleSdsSource(): Promise<SampleSdsSource> {
  const server = await startLoopbackServer(async (request, response) => {
    const sheet = SAMPLE_SHEETS.find((sample) => getSheetPath(sample) === request.url);
    if (!sheet) {
      response.writeHead(404).end();
      return;
    }
    response.setHeader('content-type', 'application/pdf').end(await renderSampleSheet(sheet));
  });

  const source: SdsSource = {
    search: async (manufacturer, query) =>
      SAMPLE_SHEETS.filter((sheet) => isSheetFor(sheet, manufacturer, query)).map((sheet) => ({
        url: server.url + getSheetPath(sheet),
        source: 'Sample sheets',
        revisionDate: sheet.revisionDate ?? null,
      })),
  };
  return { ...server, source };
}

import { startSampleSdsSource } from '../stand-ins/server/sds/sample-sds-source';
import { startLoopbackServer } from './loopback-server';
import { ACETONE } from './sample-documents';

export const ACETONE_BARCODE = '4012345678901';
export const SOURCE_API_KEY = 'source-api-key';

export interface HttpSources {
  /** The settings that point a production server at these services. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

/** Serves a lookup of `ACETONE_BARCODE` and a search of the sample sheets as JSON services. */
export async function startHttpSources(): Promise<HttpSources> {
  const sheets = await startSampleSdsSource();

  async function findReply({ pathname, searchParams }: URL): Promise<unknown> {
    const { barcode, manufacturer = '', query = '' } = Object.fromEntries(searchParams);
    if (pathname === '/sheets') return sheets.source.search(manufacturer, query);
    return barcode === ACETONE_BARCODE ? ACETONE : null;
  }

  const service = await startLoopbackServer(async (request, response) => {
    if (request.headers['x-api-key'] !== SOURCE_API_KEY) {
      response.writeHead(401).end();
      return;
    }
    const reply = await findReply(new URL(request.url ?? '', service.url));
    response.setHeader('content-type', 'application/json').end(JSON.stringify(reply));
  });

  const headers = JSON.stringify({ 'x-api-key': SOURCE_API_KEY });
  return {
    settings: {
      LOOKUP_URL: `${service.url}/products?barcode={barcode}`,
      LOOKUP_HEADERS: headers,
      SDS_SEARCH_URL: `${service.url}/sheets?manufacturer={manufacturer}&query={query}`,
      SDS_SEARCH_HEADERS: headers,
      TRUSTED_SOURCE_HOSTS: `${service.host},${sheets.host}`,
    },
    async stop() {
      await Promise.all([service.stop(), sheets.stop()]);
    },
  };
}

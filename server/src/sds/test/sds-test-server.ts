import { startLoopbackServer } from '@reagentry/dev/testing/loopback-server';
import { ACETONE } from '@reagentry/dev/testing/sample-documents';
import { beforeAll, beforeEach, vi } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';
import type { SdsLink, SdsSource } from '../sds-source';

/** A file's bytes, or the status with which its link fails. */
type HostedFile = Buffer | number;

/** An outside source whose links and files each test sets. */
class TestSource implements SdsSource {
  baseUrl: string;
  links: SdsLink[] = [];
  readonly files = new Map<string, HostedFile>();
  downloadedUrls: string[] = [];
  readonly search = vi.fn<SdsSource['search']>(async () => this.links);

  /** Serves `file` at `path` without listing it, and returns its URL. */
  hostFile(path: string, file: HostedFile) {
    this.files.set(this.baseUrl + path, file);
    return this.baseUrl + path;
  }

  /** Serves `file` at `path`, lists it in every search, and returns its URL. */
  listFile(path: string, file: HostedFile, revisionDate: string | null = null) {
    const url = this.hostFile(path, file);
    this.links.push({ url, source: 'Test source', revisionDate });
    return url;
  }

  reset() {
    this.links = [];
    this.files.clear();
    this.downloadedUrls = [];
    this.search.mockReset();
  }
}

export function setUpSdsTestServer() {
  const source = new TestSource();
  beforeAll(async () => {
    const fileServer = await startLoopbackServer((request, response) => {
      const url = source.baseUrl + request.url;
      source.downloadedUrls.push(url);
      const file = source.files.get(url) ?? 404;
      if (typeof file === 'number') response.writeHead(file).end();
      else response.end(file);
    });
    source.baseUrl = fileServer.url;
    return fileServer.stop;
  });
  beforeEach(() => source.reset());
  const server = setUpTestServer(() => ({
    sdsSources: [source],
    trustedSourceHosts: [new URL(source.baseUrl).host],
  }));

  /** Creates an organization that has the product `ACETONE`. */
  async function createAcetoneOrganization() {
    const org = await server.createOrganization();
    const { id: productId } = await org.admin.post('/products', ACETONE);
    return { ...org, productId, sdsPath: `/products/${productId}/sds` };
  }

  return { server, source, createAcetoneOrganization };
}

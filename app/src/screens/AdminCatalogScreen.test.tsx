import { LIMITS } from '@reagentry/domain';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/list.csv', name: 'list.csv' };

/** Picks a file of `size` bytes. The import stays pending until `server.respond` is called. */
async function startImport(size = 100) {
  const { api, admin } = createTestOrganization();
  const server = { respond: undefined };
  api.stubRoute('GET /catalog', () => ({ entryCount: 0 }));
  api.stubRoute('POST /catalog', () => new Promise((resolve) => (server.respond = resolve)));
  const asset = { ...FILE, mimeType: 'text/csv', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderApp({ api, user: admin, route: ['AdminCatalog'] });
  await pressButton('Import a file');
  return { server, findUpload: () => api.requests.find(({ upload }) => upload)?.upload };
}

describe('Admin Catalog', () => {
  it('uploads the picked file from disk', async () => {
    const { findUpload } = await startImport();

    await screen.findByText(FILE.name);

    expect(findUpload().file).toEqual({ ...FILE, type: 'text/csv' });
  });

  it('shows how much has been uploaded', async () => {
    const { findUpload } = await startImport();
    await screen.findByText(FILE.name);

    await act(async () => findUpload().onProgress(0.4));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it('announces the result after the admin has left the screen', async () => {
    const { server } = await startImport();
    await screen.findByText(FILE.name);
    await pressButton('Back');

    await act(async () => server.respond({ added: 1200, updated: 3, skipped: [] }));

    expect(await screen.findByText('Catalog: 1,200 added, 3 updated, 0 skipped')).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    const { findUpload } = await startImport(LIMITS.catalogBytes + 1);

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(findUpload()).toBeUndefined();
  });
});

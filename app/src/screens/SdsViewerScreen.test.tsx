import { randomUUID } from 'node:crypto';
import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';

const SHEET = { documentId: randomUUID(), documentUrl: 'https://source.test/a.pdf' };

/** Opens the viewer as a member, on a sheet whose PDF is still loading. */
async function renderViewer() {
  const { api, member, shelf, addContainer } = createTestOrganization();
  const { productId } = addContainer(shelf, 'ORG-AB23CD45');
  api.tables.sdsDocuments = [SHEET];
  const PdfView = jest.fn(() => null);
  await renderApp({ api, user: member, route: ['SdsViewer', { productId }], PdfView });
  await screen.findByText('Opening the sheet…');
  return { api, pdfProps: PdfView.mock.lastCall[0] };
}

async function pressRetry() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Retry SDS' })).toBeEnabled());
  await pressButton('Retry SDS');
}

describe('SDS Viewer', () => {
  it('loads the PDF from the API with the token, not from the source', async () => {
    const { api, pdfProps } = await renderViewer();

    expect(pdfProps).toMatchObject({
      uri: `${api.baseUrl}/sds-documents/${SHEET.documentId}/file`,
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
    });
  });

  it('allows no decision before the PDF is shown', async () => {
    await renderViewer();

    expect(screen.getByRole('button', { name: 'Retry SDS' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Mark as correct' })).toBeDisabled();
  });

  it('names the shown document when rejecting', async () => {
    const { api, pdfProps } = await renderViewer();
    await act(async () => pdfProps.onLoad());

    await pressRetry();

    expect(await screen.findByText('No SDS found')).toBeOnTheScreen();
    expect(api.requests.find(({ path }) => path.endsWith('/reject')).body).toEqual(SHEET);
  });

  it('asks before rejecting a sheet that failed to open', async () => {
    const { api, pdfProps } = await renderViewer();
    await act(async () => pdfProps.onError());

    await pressRetry();

    expect(await screen.findByText('Reject this sheet?')).toBeOnTheScreen();
    expect(api.tables.sdsRejections).toEqual([]);
  });

  it('removes a rejected sheet even if the next search fails', async () => {
    const { api, pdfProps } = await renderViewer();
    await act(async () => pdfProps.onLoad());
    api.stubRoute('GET /products/:id/sds', () => {
      throw new HttpError('source_unreachable');
    });

    await pressRetry();

    expect(await screen.findByText('SDS source unreachable')).toBeOnTheScreen();
    expect(screen.queryByText('Page 1 of 1')).not.toBeOnTheScreen();
  });

  it('keeps the sheet if the rejection cannot be sent', async () => {
    const { api, pdfProps } = await renderViewer();
    await act(async () => pdfProps.onLoad());
    api.isReachable = false;

    await pressRetry();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  });

  it('does not offer a member to attach a PDF', async () => {
    await renderViewer();

    expect(screen.queryByRole('button', { name: 'Attach a PDF' })).not.toBeOnTheScreen();
  });
});

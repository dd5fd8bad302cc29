import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { screen, userEvent } from '@testing-library/react-native';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton, submitSignIn } from '../../test/userActions';

const KNOWN_UPC = '899871100106';
const UNKNOWN_UPC = '078100003146';
const GLYCINE = { name: 'Glycine', size: '', manufacturer: 'Corvane', partNumber: null };
const PROVIDER_REPLY = {
  barcode: UNKNOWN_UPC,
  label: { gtin: null, manufacturer: null, partNumber: null, size: null, lot: null, expiry: null },
  matches: [{ ...GLYCINE, from: 'provider', matchedBy: 'barcode', productId: null }],
};

let org;
let session;

beforeEach(() => {
  org = createTestOrganization();
  session = org.startSession(org.shelf);
});

function openForm(params) {
  const route = ['ProductConfirm', { sessionId: session.id, ...params }];
  return renderApp({ api: org.api, user: org.member, route });
}

/** Stores Glycine under `UNKNOWN_UPC`, and opens the form on `code`, a label of it. */
async function openStoredProduct(code) {
  const product = org.api.callAs(org.admin, 'POST /products', { ...GLYCINE, barcode: UNKNOWN_UPC });
  await openForm({ code });
  await screen.findByDisplayValue('Glycine');
  return product;
}

async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function saveContainer() {
  await pressButton('Save');
  await screen.findByText(/^Added /);
  return org.api.tables.containers.at(-1);
}

describe('the lookup', () => {
  it('fills in around what was typed while it ran', async () => {
    let sendReply;
    org.api.stubRoute(
      'GET /products/lookup',
      () => new Promise((resolve) => (sendReply = resolve)),
    );
    await openForm({ code: UNKNOWN_UPC });
    await enterText('Name', 'Aminoacetic acid');

    sendReply(PROVIDER_REPLY);

    expect(await screen.findByDisplayValue('Corvane')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aminoacetic acid');
  });

  it('can be retried after a source failed', async () => {
    org.api.stubRoute('GET /products/lookup', () => {
      throw new HttpError('source_unreachable');
    });
    await openForm({ code: UNKNOWN_UPC });
    await screen.findByText('Needs connection');

    org.api.stubRoute('GET /products/lookup', () => PROVIDER_REPLY);
    await pressButton('Try again');

    expect(await screen.findByDisplayValue('Glycine')).toBeOnTheScreen();
  });

  it("drops the previous code's product and lot when the barcode is changed", async () => {
    await openForm({ code: `0100${KNOWN_UPC}10B77` });
    await screen.findByDisplayValue('Acetone');

    await enterText('Barcode', UNKNOWN_UPC);

    await screen.findByText('Unknown barcode');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Lot')).toHaveDisplayValue('');
  });

  it('hints at a wrong check digit in a typed code', async () => {
    await openForm({ code: '899871100107' });

    expect(await screen.findByText(/^The last digit does not fit/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('reuses an unedited product, even if the label says more about it', async () => {
    const product = await openStoredProduct(`(01)00${UNKNOWN_UPC}(240)Q9901-500G`);

    expect(await saveContainer()).toMatchObject({ productId: product.id });
  });

  it('names the original of an edited product', async () => {
    const product = await openStoredProduct(UNKNOWN_UPC);
    await enterText('Size', '1 kg');

    await saveContainer();

    const { body } = org.api.requests.find(({ path }) => path.endsWith('/sync'));
    expect(body.scans[0].product).toMatchObject({ size: '1 kg', originalProductId: product.id });
  });

  it('keeps the product, lot and expiry for the next container of a case', async () => {
    await openForm({ code: `0100${KNOWN_UPC}1729041510B77`, serial: 'ORG-CASE0001' });
    await screen.findByDisplayValue('Acetone');
    await pressButton('Save and add another');
    await screen.findByText('1 container added');

    const container = await saveContainer();

    const { productId } = org.api.tables.containers[0];
    expect(org.api.tables.containers).toHaveLength(2);
    expect(container).toMatchObject({ productId, lot: 'B77', expiry: '2029-04-15' });
  });

  it('reads a typed expiry', async () => {
    await openForm({ code: KNOWN_UPC });
    await screen.findByDisplayValue('Acetone');
    await enterText('Expiry', 'feb 2032');

    expect(await saveContainer()).toMatchObject({ expiry: '2032-02-29' });
  });

  it('succeeds after reopening a session that was completed meanwhile', async () => {
    await openForm({ code: KNOWN_UPC, serial: 'ORG-LATE0001' });
    await screen.findByDisplayValue('Acetone');
    org.api.callAs(org.admin, `POST /sessions/${session.id}/complete`);
    await pressButton('Save');

    await pressButton('Reopen');

    expect(await saveContainer()).toMatchObject({ serial: 'ORG-LATE0001' });
  });

  it('shows the reason for a product that was rejected meanwhile', async () => {
    const product = await openStoredProduct(UNKNOWN_UPC);
    org.api.callAs(org.admin, `POST /products/${product.id}/reject`, { reason: 'Wrong grade' });

    await pressButton('Save');

    expect(await screen.findByText('Wrong grade')).toBeOnTheScreen();
  });
});

describe('an expired sign-in', () => {
  /** Types into the form, and the request for suggestions answers 401. */
  async function expireWhileTyping() {
    await openForm({ code: `0100${UNKNOWN_UPC}10B77`, serial: 'ORG-KEPT0001' });
    await screen.findByText('Unknown barcode');
    org.api.revokeAllTokens();
    await enterText('Name', 'Glycine');
  }

  it('reopens the unsaved form for the same user', async () => {
    await expireWhileTyping();

    await submitSignIn(org.member.email);

    await screen.findByDisplayValue('Glycine');
    await enterText('Manufacturer', 'Corvane');
    expect(await saveContainer()).toMatchObject({ serial: 'ORG-KEPT0001', lot: 'B77' });
  });

  it('does not show the unsaved form to another user', async () => {
    await expireWhileTyping();

    await submitSignIn(org.admin.email);

    await screen.findByRole('button', { name: 'Start Session' });
    expect(getCurrentRoute().name).toBe('Home');
  });
});

describe('leaving', () => {
  it('asks first when something was typed', async () => {
    await openForm({ code: UNKNOWN_UPC });
    await enterText('Name', 'Glycine');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not ask when the lookup filled everything in', async () => {
    await openForm({ code: KNOWN_UPC });
    await screen.findByDisplayValue('Acetone');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Home');
  });
});

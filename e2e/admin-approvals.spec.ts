import { openAdminScreen } from './support/admin-steps';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'N-(3-Dimethylaminopropyl)-N′-ethylcarbodiimide hydrochloride';

function createPendingProduct(org, name, partNumber = 'HS-1020') {
  return org.member.post('/products', {
    name,
    partNumber,
    size: '500 g',
    manufacturer: 'Halvern Scientific',
  });
}

async function selectStatus(phone, name) {
  await phone.page.getByRole('radio', { name }).click();
}

test('Acceptance check 8: a member neither sees Admin nor can approve', async ({ org, phone }) => {
  const product = await createPendingProduct(org, 'Acetone');

  await phone.signIn(org.member);
  const reply = await org.member.request('POST', `/products/${product.id}/approve`);

  await expect(phone.getButton('Admin')).toBeHidden();
  expect(reply.status).toBe(403);
  expect(await org.admin.get(`/products/${product.id}`)).toMatchObject({ approval: 'pending' });
});

test('Admin shows the number of pending products', async ({ org, phone }) => {
  await createPendingProduct(org, 'Acetone');
  await phone.signIn(org.admin);

  await phone.tapButton('Admin');

  await expect(phone.getButton(/^Approvals.*1 pending/)).toBeVisible();
  await phone.auditScreen('admin');
});

test('an approved product leaves the pending list', async ({ org, phone }) => {
  const product = await createPendingProduct(org, 'Acetone');
  await createPendingProduct(org, LONG_NAME, 'HS-7750');
  await openAdminScreen(phone, org.admin, 'Approvals');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await phone.auditScreen('admin-approvals');

  await phone.tapButton('Approve Acetone');

  await expect(phone.getText('Acetone')).toBeHidden();
  await expect(phone.getButton(`Approve ${LONG_NAME}`)).toBeEnabled();
  expect(await org.admin.get(`/products/${product.id}`)).toMatchObject({ approval: 'approved' });
});

test('a rejected product can be approved later', async ({ org, phone }) => {
  const product = await createPendingProduct(org, 'Acetone');
  await org.admin.post(`/products/${product.id}/reject`, { reason: 'No flammables cabinet' });
  await openAdminScreen(phone, org.admin, 'Approvals');
  await selectStatus(phone, 'Rejected');

  await phone.tapButton('Approve Acetone');

  await expect(phone.getText('No rejected products')).toBeVisible();
  await phone.auditScreen('admin-approvals-empty');
});

test('the search narrows the list', async ({ org, phone }) => {
  await createPendingProduct(org, 'Acetone');
  await createPendingProduct(org, 'Toluene', 'HS-4410');
  await openAdminScreen(phone, org.admin, 'Approvals');
  await expect(phone.getText('Acetone')).toBeVisible();

  await phone.getField('Search products').fill('tolu');

  await expect(phone.getText('Acetone')).toBeHidden();
  await expect(phone.getText('Toluene')).toBeVisible();
});

test.describe('with one pending product', () => {
  test.beforeEach(async ({ org, phone }) => {
    await createPendingProduct(org, 'Acetone');
    await openAdminScreen(phone, org.admin, 'Approvals');
    await expect(phone.getText('Acetone')).toBeVisible();
  });

  test('Reject requires a reason', async ({ phone }) => {
    await phone.tapButton('Reject Acetone');

    await phone.tapButton('Reject');

    await expect(phone.getText('This field is required.')).toBeVisible();
    await phone.auditScreen('admin-approvals-reject');
  });

  test('a rejected product is listed with its reason', async ({ phone }) => {
    await phone.tapButton('Reject Acetone');
    await phone.getField('Reason').fill('No flammables cabinet');

    await phone.tapButton('Reject');
    await selectStatus(phone, 'Rejected');

    await expect(phone.getText('Rejected: No flammables cabinet')).toBeVisible();
    await phone.auditScreen('admin-approvals-rejected');
  });

  test('a corrected name appears in the list', async ({ phone }) => {
    await phone.tapButton('Edit Acetone');
    await phone.getField('Name').fill('Acetone, HPLC grade');
    await phone.auditScreen('admin-product');

    await phone.tapButton('Save');

    await expect(phone.getButton('Approve Acetone, HPLC grade')).toBeVisible();
  });

  test('offline, the loaded list stays and is marked as out of date', async ({ phone }) => {
    await phone.tapButton('Back');
    await phone.setOffline(true);

    await phone.tapButton(/^Approvals/);

    await expect(phone.getText('This list may be out of date.')).toBeVisible();
    await expect(phone.getText('Acetone')).toBeVisible();
    await phone.auditScreen('admin-approvals-offline');
  });
});

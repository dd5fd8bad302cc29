import { LIMITS } from '@reagentry/domain';
import { createLocation } from '../dev/testing/test-organization';
import { openAdminScreen } from './support/admin-steps';
import { expect, test } from './support/fixtures';
import { openLocation } from './support/location-steps';

test.beforeEach(async ({ org, phone }) => {
  await openAdminScreen(phone, org.admin, 'Locations');
  await openLocation(phone, org.building);
});

test('an admin renames a room', async ({ phone }) => {
  const name = 'Organic Synthesis Teaching Laboratory, East Wing';
  await phone.tapButton('Rename Room 101');
  await phone.getField('Name').fill(name);

  await phone.tapButton('Save');

  await expect(phone.getButton(`Rename ${name}`)).toBeVisible();
  await expect(phone.getField('Name')).toBeHidden();
  await phone.auditScreen('admin-locations');
});

test('a name that a sibling has is refused and stays in the field', async ({ phone }) => {
  await phone.tapButton('Add');
  await phone.getField('Name').fill('room 102');

  await phone.tapButton('Save');

  await expect(phone.getText('That name is already used here.')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('room 102');
  await phone.auditScreen('admin-locations-name-in-use');
});

test('closing the sheet asks before a typed name is discarded', async ({ phone }) => {
  await phone.tapButton('Add');
  await phone.getField('Name').fill('Cold Room');

  await phone.tapButton('Close');
  await expect(phone.getText('Discard changes?')).toBeVisible();
  await phone.auditScreen('admin-locations-discard');
  await phone.tapButton('Keep editing');

  await expect(phone.getField('Name')).toHaveValue('Cold Room');
});

test('dragging a sheet down closes it', async ({ phone }) => {
  await phone.tapButton('Delete Room 102');

  await phone.getText('Delete Room 102?').dragTo(phone.getButton('Cancel'), { steps: 10 });

  await expect(phone.page.getByRole('dialog')).toBeHidden();
});

test('an empty room is deleted after confirmation', async ({ phone }) => {
  await phone.tapButton('Delete Room 102');

  await phone.tapButton('Delete');

  await expect(phone.getButton('Delete')).toBeHidden();
  await expect(phone.getText('Room 101')).toBeVisible();
  await expect(phone.getText('Room 102')).toBeHidden();
});

test('a room that has a shelf cannot be deleted', async ({ phone }) => {
  await phone.tapButton('Delete Room 101');

  await phone.tapButton('Delete');

  await expect(phone.getText(/Room 101 cannot be deleted/)).toBeVisible();
  await phone.auditScreen('admin-locations-in-use');
});

test('scrolling loads the next page of shelves', async ({ org, phone }) => {
  const names = Array.from({ length: LIMITS.pageSize }, (_, index) => `Bin ${index + 1}`);
  for (const name of names) await createLocation(org.admin, org.room, name);
  await phone.tapButton('Room 101');
  await phone.getText('Bin 1').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    expect(await phone.getText('Shelf A').isVisible()).toBe(true);
  }).toPass();
});

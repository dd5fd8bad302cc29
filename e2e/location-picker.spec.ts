import { createLocation } from '../dev/testing/test-organization';
import { expect, test } from './support/fixtures';
import { chooseLocation, openLocation } from './support/location-steps';

async function openPicker(phone, user) {
  await phone.signIn(user);
  await phone.tapButton('Start Session');
}

async function listSessionLocationIds(org) {
  const { items } = await org.member.get('/sessions');
  return items.map((session) => session.locationId);
}

test('a room can be chosen without a shelf', async ({ org, phone }) => {
  await openPicker(phone, org.member);
  await expect(phone.getButton('Main Campus')).toBeVisible();
  await phone.auditScreen('picker-sites');
  await openLocation(phone, org.room);
  await expect(phone.getButton('Shelf A')).toBeVisible();
  await phone.auditScreen('picker-shelves');

  await phone.tapButton('Choose this room');

  await expect.poll(() => listSessionLocationIds(org)).toEqual([org.room.id]);
});

test('the picker reopens among the shelves of the previous choice', async ({ org, phone }) => {
  await createLocation(org.admin, org.room, 'Shelf B');
  await openPicker(phone, org.member);
  await chooseLocation(phone, org.shelf);
  await expect(phone.getButton('Scan')).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapButton('Start Session');

  await expect(phone.getButton('Shelf B')).toBeVisible();
});

test('Back goes up one level', async ({ org, phone }) => {
  await openPicker(phone, org.member);
  await openLocation(phone, org.room);

  await phone.tapButton('Back');

  await expect(phone.getButton('Room 102')).toBeVisible();
});

test('Cancel chooses nothing', async ({ org, phone }) => {
  await openPicker(phone, org.member);
  await openLocation(phone, org.room);

  await phone.tapButton('Cancel');

  await expect(phone.getButton('Start Session')).toBeEnabled();
  expect(await listSessionLocationIds(org)).toEqual([]);
});

test('a member sees "No rooms yet" without Add', async ({ org, phone }) => {
  const building = await createLocation(org.admin, org.site, 'Annex');
  await openPicker(phone, org.member);

  await openLocation(phone, building);

  await expect(phone.getText('No rooms yet')).toBeVisible();
  await expect(phone.getButton('Add')).toBeHidden();
  await phone.auditScreen('picker-empty-member');
});

test('an admin adds a room from the empty level', async ({ org, phone }) => {
  const building = await createLocation(org.admin, org.site, 'Annex');
  await openPicker(phone, org.admin);
  await openLocation(phone, building);
  await expect(phone.getText('No rooms yet')).toBeVisible();
  await phone.auditScreen('picker-empty-admin');

  await phone.tapButton('Add');
  await phone.getField('Name').fill('Cold Room');
  await phone.tapButton('Save');

  await expect(phone.getButton('Cold Room')).toBeVisible();
});

test('offline, the picker needs a connection and loads once it returns', async ({ org, phone }) => {
  await phone.signIn(org.member);
  await phone.setOffline(true);
  await phone.tapButton('Start Session');
  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.auditScreen('picker-offline');

  await phone.setOffline(false);

  await expect(phone.getButton('Main Campus')).toBeVisible();
});

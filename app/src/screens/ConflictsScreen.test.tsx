import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';

const SERIAL = 'ORG-AB12CD34';
let org, container, session;

beforeEach(() => {
  org = createTestOrganization();
  container = org.addContainer(org.shelf, SERIAL);
  session = org.startSession(org.shelf);
});

async function openWithSegment(value: string) {
  await AsyncStorage.setItem(`scanQueue/${org.member.id}/1`, value);
  await renderApp({ api: org.api, user: org.member, route: ['Conflicts'] });
}

function openWithConflict(conflict, scanFields = {}) {
  const scan = { id: randomUUID(), serial: SERIAL, scannedAt: new Date(), ...scanFields };
  const record = { sessionId: session.id, scan, wasSent: false, isUndone: false, conflict };
  return openWithSegment(JSON.stringify({ version: 1, records: [record] }));
}

function getCountedTotal({ id }) {
  return org.api.callAs(org.admin, `GET /sessions/${id}`).tally.counted;
}

it('restores and counts a disposed container', async () => {
  org.api.callAs(org.admin, `POST /containers/${container.id}/dispose`);
  await openWithConflict({ outcome: 'disposed' });

  await pressButton('Restore and count');

  await waitFor(() => expect(getCountedTotal(session)).toBe(1));
});

it('applies scans to the session that has replaced their completed one', async () => {
  org.api.callAs(org.admin, `POST /sessions/${session.id}/complete`);
  const nextSession = org.startSession(org.shelf);
  await openWithConflict({ outcome: 'session_completed' });

  await pressButton('Reopen and apply');

  await waitFor(() => expect(getCountedTotal(nextSession)).toBe(1));
});

it('gives the reason for a rejected product, and opens its details for editing', async () => {
  const product = { name: 'Benzene', manufacturer: 'Halvern Scientific' };
  await openWithConflict({ outcome: 'product_rejected', reason: 'Use toluene' }, { product });
  await screen.findByText('An admin rejected this product: Use toluene');

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Benzene')).toBeOnTheScreen();
});

it('discards a scan after a confirmation', async () => {
  await openWithConflict({ outcome: 'unknown_serial' });

  await pressButton('Discard');
  await pressButton('Discard scan');

  expect(await screen.findByText('All settled')).toBeOnTheScreen();
});

it('reports unreadable scans instead of an empty list', async () => {
  await openWithSegment('{"version":1,"rec');

  expect(await screen.findByText(/They have been set aside/)).toBeOnTheScreen();
  expect(screen.queryByText('All settled')).toBeNull();
});

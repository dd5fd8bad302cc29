import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { cameraPermission } from '../../test/fakeCamera';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';

const SERIAL = 'ORG-AB12CD34';
const OTHER_ROOM_SERIAL = 'ORG-EF56GH78';
const UNASSIGNED_SERIAL = 'ORG-JK23LM45';

async function openScanner() {
  const { api, member, shelf, otherRoom, addContainer, startSession } = createTestOrganization();
  addContainer(shelf, SERIAL);
  addContainer(otherRoom, OTHER_ROOM_SERIAL);
  const sessionId = startSession(shelf).id;
  const dependencies = await renderApp({ api, user: member, route: ['Scanner', { sessionId }] });
  await screen.findByText('0 of 1');
  return { api, ...dependencies };
}

function readSerial(serial = SERIAL) {
  return fireEventAsync(screen.getByTestId('camera'), 'barcodeScanned', {
    type: 'qr',
    data: serial,
  });
}

/** Unlike the camera, the typed-code field accepts one serial twice in a row. */
async function typeSerials(...serials: string[]) {
  await userEvent.press(screen.getByRole('switch', { name: 'Type a code' }));
  for (const serial of serials) {
    await fireEventAsync(screen.getByLabelText('Serial or barcode'), 'submitEditing', {
      nativeEvent: { text: serial },
    });
    await screen.findByText(serial);
  }
}

it('confirms a scan before the server answers', async () => {
  const { api } = await openScanner();
  api.stubRoute('POST /sessions/:id/sync', () => new Promise(() => undefined));

  await readSerial();

  expect(await screen.findByText('Counted')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('reports a scan that the phone cannot store, and does not count it', async () => {
  await openScanner();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockImplementation((key, value) =>
    key.startsWith('scanQueue/') ? Promise.reject(new Error('Disk full')) : storeItem(key, value),
  );

  await readSerial();
  await screen.findByText('Not saved').finally(() => setItem.mockImplementation(storeItem));

  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

it('undoes a scan while offline', async () => {
  const { api } = await openScanner();
  api.isReachable = false;
  await readSerial();

  await pressButton('Undo');

  expect(await screen.findByText('Scan undone')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

it('announces the outcome and the product', async () => {
  await openScanner();
  await readSerial();
  await screen.findByText('Counted');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Counted. Acetone');
});

it('shows the toast "Already counted" for a repeated scan', async () => {
  await openScanner();
  await typeSerials(SERIAL, SERIAL);
  expect(await screen.findByText('Already counted')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('dismisses "Already counted" when another serial is scanned', async () => {
  await openScanner();
  await typeSerials(SERIAL, SERIAL);
  await screen.findByText('Already counted');

  await readSerial(OTHER_ROOM_SERIAL);

  await screen.findByText('Moved in');
  expect(screen.queryByText('Already counted')).not.toBeOnTheScreen();
});

it('signals the conflict of an earlier scan that is answered with the latest one', async () => {
  const { api } = await openScanner();
  api.isReachable = false;
  await readSerial(UNASSIGNED_SERIAL);
  await readSerial();
  await screen.findByText('Offline · 2 scans queued');
  jest.mocked(notificationAsync).mockClear();

  api.isReachable = true;

  await screen.findByText('1 scan needs attention');
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([[NotificationFeedbackType.Error]]);
});

it('turns the torch on', async () => {
  await openScanner();
  await userEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

it('opens the settings when the camera is denied', async () => {
  cameraPermission.granted = false;
  const { openSettings } = await openScanner();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

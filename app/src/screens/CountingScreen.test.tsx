import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { cameraPermission } from '../../test/fakeCamera';
import {
  openScanner,
  OTHER_ROOM_SERIAL,
  readCode,
  SERIAL,
  typeCode,
} from '../../test/scannerActions';
import { pressButton } from '../../test/userActions';
import { deviceQueues } from '../services/scanQueue/deviceQueues';

async function countSerialTwice() {
  await typeCode(SERIAL);
  await screen.findByText('Counted');
  await typeCode(SERIAL);
}

it('confirms a scan before the server answers', async () => {
  const { api } = await openScanner();
  api.stubRoute('POST /sessions/:id/sync', () => new Promise(() => undefined));

  await readCode(SERIAL);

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

  await readCode(SERIAL);
  await screen.findByText('Not saved').finally(() => setItem.mockImplementation(storeItem));

  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

it('undoes a scan while offline', async () => {
  const { api } = await openScanner();
  api.isReachable = false;
  await readCode(SERIAL);

  await pressButton('Undo');

  expect(await screen.findByText('Scan undone')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

it('announces the outcome and the product', async () => {
  await openScanner();
  await readCode(SERIAL);
  await screen.findByText('Counted');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Counted. Acetone');
});

it('shows the toast "Already counted" for a repeated scan', async () => {
  await openScanner();
  await countSerialTwice();
  expect(await screen.findByText('Already counted')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('dismisses "Already counted" when another serial is scanned', async () => {
  await openScanner();
  await countSerialTwice();
  await screen.findByText('Already counted');

  await readCode(OTHER_ROOM_SERIAL);

  await screen.findByText('Moved in');
  expect(screen.queryByText('Already counted')).not.toBeOnTheScreen();
});

it('counts an expected serial that a queued new container duplicates', async () => {
  const { api, member, sessionId } = await openScanner();
  api.isReachable = false;
  await act(() =>
    deviceQueues.getQueue(member.id).enqueueScan({
      sessionId,
      serial: SERIAL,
      product: { name: 'Toluene', size: '1 L', manufacturer: 'Norvale Chemical' },
      preview: { productName: 'Toluene', size: '1 L', approval: 'pending' },
    }),
  );

  await readCode(SERIAL);

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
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

import { act, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  openScanner,
  OTHER_ROOM_SERIAL,
  readCode,
  SERIAL,
  typeCode,
  UNASSIGNED_SERIAL,
} from '../../test/scannerActions';
import { deviceQueues } from '../services/scanQueue/deviceQueues';

const ATTENTION_VIBRATION = NotificationFeedbackType.Error;
const MOVED_IN_VIBRATION = NotificationFeedbackType.Success;
const vibrationMocks = [jest.mocked(impactAsync), jest.mocked(notificationAsync)];

function getVibrations() {
  return vibrationMocks.flatMap(({ mock }) => mock.calls.flat());
}

function clearVibrations() {
  for (const vibrationMock of vibrationMocks) vibrationMock.mockClear();
}

it.each([
  ['an expected container', SERIAL],
  ['a container from another room', OTHER_ROOM_SERIAL],
])('signals only the conflict that is answered together with %s', async (_case, latestSerial) => {
  const { api } = await openScanner();
  api.isReachable = false;
  await readCode(UNASSIGNED_SERIAL);
  await screen.findByText('Offline · 1 scan queued');
  await readCode(latestSerial);
  await screen.findByText(latestSerial);
  clearVibrations();

  api.isReachable = true;

  await screen.findByText('1 scan needs attention');
  expect(getVibrations()).toEqual([ATTENTION_VIBRATION]);
});

it('does not vibrate when an offline scan is counted on reconnecting', async () => {
  const { api } = await openScanner();
  api.isReachable = false;
  await readCode(SERIAL);
  await screen.findByText('Offline · 1 scan queued');
  await readCode(OTHER_ROOM_SERIAL);
  await screen.findByText('Saved on this phone');
  clearVibrations();

  api.isReachable = true;

  await screen.findByText('Moved in');
  expect(getVibrations()).toEqual([]);
});

it('signals a conflict that arrives while a form covers the Scanner', async () => {
  const { api } = await openScanner();
  api.isReachable = false;
  await readCode(UNASSIGNED_SERIAL);
  await screen.findByText('Offline · 1 scan queued');
  await typeCode('612345678907');
  await screen.findByLabelText('Manufacturer');
  clearVibrations();

  api.isReachable = true;

  await waitFor(() => expect(getVibrations()).toEqual([ATTENTION_VIBRATION]));
});

it("does not signal another session's conflict", async () => {
  const { member, otherSessionId } = await openScanner();
  const queue = deviceQueues.getQueue(member.id);
  clearVibrations();

  await act(async () => {
    await queue.enqueueScan({ sessionId: otherSessionId, serial: UNASSIGNED_SERIAL });
    await queue.flushSession(otherSessionId);
  });

  expect(queue.getRecords()).toMatchObject([{ conflict: { outcome: 'unknown_serial' } }]);
  expect(getVibrations()).toEqual([]);
});

it('does not predict a move for a serial whose last scan was a conflict', async () => {
  const { api, member } = await openScanner();
  const container = api.tables.containers.find(({ serial }) => serial === OTHER_ROOM_SERIAL);
  api.callAs(member, `POST /containers/${container.id}/dispose`);
  await readCode(OTHER_ROOM_SERIAL);
  await screen.findByText('1 scan needs attention');
  clearVibrations();

  await typeCode(OTHER_ROOM_SERIAL);

  await waitFor(() => expect(getVibrations()).toContain(ATTENTION_VIBRATION));
  expect(getVibrations()).not.toContain(MOVED_IN_VIBRATION);
});

it('withdraws a predicted move when the server does not answer', async () => {
  const { api } = await openScanner();
  api.isReachable = false;

  await readCode(UNASSIGNED_SERIAL);

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { createTestOrganization } from './testOrganization';

export const SERIAL = 'ORG-AB12CD34';
export const OTHER_ROOM_SERIAL = 'ORG-EF56GH78';
export const UNASSIGNED_SERIAL = 'ORG-JK23LM45';

/** Opens the Scanner in a session that expects only `SERIAL`. */
export async function openScanner() {
  const { api, member, shelf, otherRoom, addContainer, startSession } = createTestOrganization();
  addContainer(shelf, SERIAL);
  addContainer(otherRoom, OTHER_ROOM_SERIAL);
  const sessionId = startSession(shelf).id;
  const otherSessionId = startSession(otherRoom).id;
  const dependencies = await renderApp({ api, user: member, route: ['Scanner', { sessionId }] });
  await screen.findByText('0 of 1');
  return { api, member, sessionId, otherSessionId, ...dependencies };
}

export function readCode(code: string) {
  return fireEventAsync(screen.getByTestId('camera'), 'barcodeScanned', { type: 'qr', data: code });
}

/** Unlike the camera, the typed-code field accepts one code twice in a row. */
export async function typeCode(code: string) {
  if (!screen.queryByLabelText('Serial or barcode')) {
    await userEvent.press(screen.getByRole('switch', { name: 'Type a code' }));
  }
  await fireEventAsync(screen.getByLabelText('Serial or barcode'), 'submitEditing', {
    nativeEvent: { text: code },
  });
}

import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showNotice } from '../stores/noticeStore';
import { NoticeHost } from './NoticeHost';

describe('NoticeHost', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    await renderAsync(<NoticeHost />);
  });
  afterEach(() => jest.useRealTimers());

  it('announces a repeated message each time', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => showNotice({ message: 'Already counted' }));
    await act(async () => showNotice({ message: 'Already counted' }));

    expect(announce.mock.calls).toEqual([['Already counted'], ['Already counted']]);
  });

  it('dismisses a notice after its timeout', async () => {
    await act(async () => showNotice({ message: 'Report sent' }));

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText('Report sent')).not.toBeOnTheScreen();
  });

  it('restarts the timeout for a newer notice', async () => {
    await act(async () => showNotice({ message: 'First' }));
    await act(() => jest.advanceTimersByTimeAsync(3000));

    await act(async () => showNotice({ message: 'Second' }));
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('keeps a notice that the pressed action shows', async () => {
    const action = { label: 'Move back here', onPress: () => showNotice({ message: 'Moved' }) };
    await act(async () => showNotice({ message: 'Already counted', action }));

    fireEvent.press(screen.getByRole('button', { name: 'Move back here' }));

    expect(await screen.findByText('Moved')).toBeOnTheScreen();
  });
});

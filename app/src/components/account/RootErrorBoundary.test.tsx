import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../../test/userActions';
import { RootErrorBoundary } from './RootErrorBoundary';

const renderError = new Error('Render failed');

async function renderFailingScreen() {
  const onError = jest.fn();
  const Screen = jest.fn(() => {
    throw renderError;
  });
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderAsync(
    <RootErrorBoundary onError={onError}>
      <Screen />
    </RootErrorBoundary>,
  );
  consoleError.mockRestore();
  return { onError, Screen };
}

describe('RootErrorBoundary', () => {
  it('reports a render error once', async () => {
    const { onError } = await renderFailingScreen();

    expect(onError.mock.calls).toEqual([[renderError]]);
  });

  it('renders the app again on Restart', async () => {
    const { Screen } = await renderFailingScreen();
    Screen.mockImplementation(() => <Text>Recovered</Text>);

    await pressButton('Restart');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

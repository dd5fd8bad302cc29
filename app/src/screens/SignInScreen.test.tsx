import { IN_MEMORY_PASSWORD } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton, submitSignIn } from '../../test/userActions';

describe('Sign In', () => {
  it('opens Home for an issued account', async () => {
    const { api, member } = createTestOrganization();
    await renderApp({ api });

    await submitSignIn(member.email);

    expect(await screen.findByRole('button', { name: 'Start Session' })).toBeOnTheScreen();
  });

  it('accepts an email typed with capitals and surrounding spaces', async () => {
    const { api } = createTestOrganization();
    await renderApp({ api });

    await submitSignIn(' Member@Lab.test ');

    expect(await screen.findByRole('button', { name: 'Start Session' })).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const { api, member } = createTestOrganization();
    await renderApp({ api });

    await submitSignIn(member.email, 'wrong-password');

    expect(await screen.findByText('Email or password incorrect.')).toBeOnTheScreen();
  });

  it('validates the email before sending a request', async () => {
    const { api } = createTestOrganization();
    await renderApp({ api });

    await submitSignIn('member');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('keeps the typed password when the server is unreachable', async () => {
    const { api, member } = createTestOrganization();
    api.isReachable = false;
    await renderApp({ api });

    await submitSignIn(member.email);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(IN_MEMORY_PASSWORD);
  });
});

describe('Forgot password', () => {
  it('requests a reset mail for the email typed on Sign In', async () => {
    const { api, member } = createTestOrganization();
    await renderApp({ api });
    await userEvent.paste(screen.getByLabelText('Email'), member.email);

    await pressButton('Forgot password');
    await pressButton('Send reset link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect(api.requests).toMatchObject([{ path: '/auth/forgot', body: { email: member.email } }]);
  });
});

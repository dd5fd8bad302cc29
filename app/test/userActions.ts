import { IN_MEMORY_PASSWORD } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function submitSignIn(email: string, password = IN_MEMORY_PASSWORD) {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

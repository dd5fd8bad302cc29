import type { SignedInCaller } from '../../dev/testing/api-caller';
import type { Phone } from './phone';

/** Signs in as `admin` and opens the row of the Admin screen whose title is `title`. */
export async function openAdminScreen(phone: Phone, admin: SignedInCaller, title: string) {
  await phone.signIn(admin);
  await phone.tapButton('Admin');
  await phone.tapButton(new RegExp(`^${title}`));
}

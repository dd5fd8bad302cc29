/** Runs background work while a user is signed in. It is remounted for each user. */
export function SignedInServices(): null {
  return null;
}

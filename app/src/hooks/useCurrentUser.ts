import type { User } from '@reagentry/domain';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user. Every screen but Sign In and Forgot Password has one. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser() was called outside CurrentUserContext');
  return user;
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}

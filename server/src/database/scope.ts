import type { Role } from '@reagentry/domain';

/** The signed-in user on whose behalf a request or job runs. */
export interface Actor {
  userId: string;
  orgId: string;
  role: Role;
}

/**
 * What a transaction may see. Before the organization is known, `loginEmail` exposes one user and
 * `tokenHash` one token.
 */
export interface Scope extends Partial<Actor> {
  loginEmail?: string;
  tokenHash?: string;
}

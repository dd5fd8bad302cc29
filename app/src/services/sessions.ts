import {
  sessionOverviewSchema,
  sessionSchema,
  type Session,
  type SessionOverview,
} from '@reagentry/domain';
import { fetchApi } from './api';
import { invalidateResources } from './invalidateResources';

export function fetchSessionOverview(signal: AbortSignal): Promise<SessionOverview> {
  return fetchApi({ path: '/sessions/overview', signal }, sessionOverviewSchema);
}

/** Returns the new session, or the one already open at `locationId`. */
export function startSession(locationId: string): Promise<Session> {
  return postSessionChange('/sessions', { locationId });
}

export function completeSession(sessionId: string): Promise<Session> {
  return postSessionChange(`/sessions/${sessionId}/complete`);
}

/** Returns the session now open at the location, which is another one if one was already open. */
export function reopenSession(sessionId: string): Promise<Session> {
  return postSessionChange(`/sessions/${sessionId}/reopen`);
}

async function postSessionChange(path: string, body?: unknown): Promise<Session> {
  const session = await fetchApi({ method: 'POST', path, body }, sessionSchema);
  void invalidateResources('sessions');
  return session;
}

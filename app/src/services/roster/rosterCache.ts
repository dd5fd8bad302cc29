import { rosterDeltaSchema, type RosterDelta, type RosterEntry } from '@reagentry/domain';
import { createStore } from 'zustand/vanilla';
import { fetchApi } from '../api';
import { authStore, getCredentials } from '../authState';
import type { QueueEvent } from '../scanQueue/scanDelivery';
import { applyDelta, revertEntry, type Roster } from './roster';
import { readStoredRoster, removeStoredRoster, writeStoredRoster } from './rosterStorage';

/** The rosters in memory, by session id. */
export const rosterStore = createStore<Partial<Record<string, Roster>>>(() => ({}));

authStore.subscribe(({ credentials }, previous) => {
  if (credentials?.user.id !== previous.credentials?.user.id) rosterStore.setState({}, true);
});

export function getRoster(sessionId: string): Roster | undefined {
  return rosterStore.getState()[sessionId];
}

/** Reads the stored roster into memory, unless one is already there. */
export async function loadStoredRoster(sessionId: string): Promise<void> {
  if (getRoster(sessionId)) return;
  const userId = getCredentials()?.user.id;
  const storedRoster = await readStoredRoster(sessionId);
  if (storedRoster && !getRoster(sessionId) && getCredentials()?.user.id === userId) {
    rosterStore.setState({ [sessionId]: storedRoster });
  }
}

/**
 * Loads the stored roster if necessary, then applies the server's changes. Throws `ApiError`.
 *
 * @param signal Aborted when a newer refresh has started. The request is still completed, since on
 * a slow connection every refresh may be superseded before its response arrives.
 */
export async function refreshRoster(sessionId: string, signal: AbortSignal): Promise<void> {
  const userId = getCredentials()?.user.id;
  const hasUserChanged = (): boolean => getCredentials()?.user.id !== userId;

  await loadStoredRoster(sessionId);
  if (hasUserChanged()) return;

  let isCurrent = false;
  while (!isCurrent && !signal.aborted) {
    const rosterAtRequest = getRoster(sessionId);
    const delta = await fetchApi(
      { path: `/sessions/${sessionId}/roster`, query: { cursor: rosterAtRequest?.cursor } },
      rosterDeltaSchema,
    );
    if (hasUserChanged()) return;
    // A concurrent refresh has moved the cursor, so this delta may be older than the roster.
    if (getRoster(sessionId)?.cursor !== rosterAtRequest?.cursor) continue;
    storeDelta(delta, delta.hasMore ? undefined : rosterAtRequest?.patches);
    isCurrent = !delta.hasMore;
  }
}

export function applyQueueEvent(event: QueueEvent): void {
  if (event.type === 'undone') return applyUndo(event.sessionId, event.containerId);
  const entries = event.results.flatMap((result) => result.entry ?? []);
  addPatches(
    event.sessionId,
    entries.map((entry) => [entry.containerId, entry]),
  );
}

export function applyUndo(sessionId: string, containerId: string): void {
  const roster = getRoster(sessionId);
  const entry = roster?.patches.get(containerId) ?? roster?.entries.get(containerId);
  if (entry) addPatches(sessionId, [[containerId, revertEntry(entry)]]);
}

function addPatches(sessionId: string, patches: [string, RosterEntry | null][]): void {
  const roster = getRoster(sessionId);
  if (roster) saveRoster({ ...roster, patches: new Map([...roster.patches, ...patches]) }, []);
}

function storeDelta(delta: RosterDelta, coveredPatches: Roster['patches'] | undefined): void {
  const { session, cursor } = delta;
  const previous = getRoster(session.id);
  const changedIds = [
    ...delta.removedContainerIds,
    ...delta.entries.map((entry) => entry.containerId),
  ];
  const hasChanges =
    delta.isReset ||
    changedIds.length > 0 ||
    Boolean(coveredPatches?.size) ||
    JSON.stringify(session) !== JSON.stringify(previous?.session);

  if (previous && !hasChanges) {
    // Most polls end here. Keeping the other references avoids a write and a new `RosterView`.
    rosterStore.setState({ [session.id]: { ...previous, cursor } });
    return;
  }
  const isStored = previous?.session.status === 'open' && !delta.isReset;
  saveRoster(applyDelta(previous, delta, coveredPatches), isStored ? changedIds : 'all');
}

/** Only open sessions are stored, as only they can be counted offline. */
function saveRoster(roster: Roster, changedContainerIds: readonly string[] | 'all'): void {
  const { id, status } = roster.session;
  rosterStore.setState({ [id]: roster });
  const write =
    status === 'open' ? writeStoredRoster(roster, changedContainerIds) : removeStoredRoster(id);
  // A copy that missed a write must not be combined with a later cursor, so it is removed.
  write.catch(() => removeStoredRoster(id)).catch(() => undefined);
}

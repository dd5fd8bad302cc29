import AsyncStorage from '@react-native-async-storage/async-storage';
import { rosterEntrySchema, sessionSchema, type RosterEntry } from '@reagentry/domain';
import { z } from 'zod';
import { CACHE_KEY_PREFIX } from '../queryClient';
import type { Roster } from './roster';

const ROSTER_KEY_PREFIX = `${CACHE_KEY_PREFIX}roster/`;
const HEADER_NAME = 'header';
// Entries are partitioned by the first digit of the container id, so that a change rewrites a
// sixteenth of the roster and no value nears Android's limit of about 2 MB.
const PARTITION_NAMES = [...'0123456789abcdef'];

const headerSchema = z.object({
  session: sessionSchema,
  cursor: z.string(),
  patches: z.array(z.tuple([z.string(), rosterEntrySchema.nullable()])),
});
const partitionSchema = z.array(rosterEntrySchema);

function getKey(sessionId: string, name: string): string {
  return `${ROSTER_KEY_PREFIX}${sessionId}/${name}`;
}

function getAllKeys(sessionId: string): string[] {
  return [HEADER_NAME, ...PARTITION_NAMES].map((name) => getKey(sessionId, name));
}

export async function listStoredSessionIds(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(ROSTER_KEY_PREFIX) && key.endsWith(HEADER_NAME))
    .map((key) => key.slice(ROSTER_KEY_PREFIX.length, key.lastIndexOf('/')));
}

/** Returns null if any part is missing or unreadable. The roster is then downloaded again. */
export async function readStoredRoster(sessionId: string): Promise<Roster | null> {
  try {
    const values = new Map(await AsyncStorage.multiGet(getAllKeys(sessionId)));
    const parseValue = (name: string): unknown =>
      JSON.parse(values.get(getKey(sessionId, name)) ?? '');
    const header = headerSchema.parse(parseValue(HEADER_NAME));
    const entries = PARTITION_NAMES.flatMap((name) => partitionSchema.parse(parseValue(name)));
    return {
      ...header,
      entries: new Map(entries.map((entry) => [entry.containerId, entry])),
      patches: new Map(header.patches),
    };
  } catch {
    return null;
  }
}

/** Writes the header and the partitions of `changedContainerIds`, or all of them for `'all'`. */
export async function writeStoredRoster(
  { session, cursor, entries, patches }: Roster,
  changedContainerIds: readonly string[] | 'all',
): Promise<void> {
  const changedNames =
    changedContainerIds === 'all' ? PARTITION_NAMES : changedContainerIds.map((id) => id.charAt(0));
  const partitions = new Map(changedNames.map((name): [string, RosterEntry[]] => [name, []]));
  for (const [containerId, entry] of entries) partitions.get(containerId.charAt(0))?.push(entry);

  // The header comes last, so that an interrupted write leaves the older cursor.
  const values = [
    ...partitions,
    [HEADER_NAME, { session, cursor, patches: [...patches] }] as const,
  ];
  await AsyncStorage.multiSet(
    values.map(([name, value]) => [getKey(session.id, name), JSON.stringify(value)]),
  );
}

export function removeStoredRoster(sessionId: string): Promise<void> {
  return AsyncStorage.multiRemove(getAllKeys(sessionId));
}

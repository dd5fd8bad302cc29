// SQL fragments for queries in which `session` is a row of `sessions`.

/** The ids of the session's location and, for a room, its shelves. */
export const SESSION_LOCATION_IDS = `(session.location_id || ARRAY(
  SELECT shelf.id FROM locations shelf
  WHERE shelf.parent_id = session.location_id AND shelf.deleted_at IS NULL))`;

/** The active containers at or under the location that nobody has counted since the start. */
export const NOT_SEEN_CONTAINERS = `(
  SELECT container.* FROM containers container
  WHERE container.location_id = ANY(${SESSION_LOCATION_IDS})
    AND container.status = 'active'
    AND (container.last_counted_at IS NULL OR container.last_counted_at < session.started_at)
    AND NOT EXISTS (
      SELECT FROM session_items item
      WHERE item.session_id = session.id AND item.container_id = container.id))`;

/** Builds the expression for the session's tally, given the relation of its not-seen rows. */
export function buildTallySql(notSeenRelation: string): string {
  return `(
    SELECT jsonb_build_object(
      'counted', count(*),
      'found', count(*) FILTER (WHERE category = 'found'),
      'movedIn', count(*) FILTER (WHERE category = 'moved_in'),
      'new', count(*) FILTER (WHERE category = 'new'),
      'notSeen', (SELECT count(*) FROM ${notSeenRelation} AS not_seen))
    FROM session_items WHERE session_id = session.id)`;
}

/** Follows a list's cursors to its end, and returns the items of every page. */
export async function listAllPages(caller, path, query = {}) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await caller.get(`${path}?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

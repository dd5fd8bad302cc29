/** "North Campus › Chemistry › Room 101". */
export function formatLocationPath(path: readonly string[]): string {
  return path.join(' › ');
}

/** Joins the non-empty `parts` with a middle dot: "Halden · 500 g". */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

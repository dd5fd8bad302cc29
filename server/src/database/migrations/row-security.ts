// Released migrations depend on this output: add new options, never change existing ones.
// Each setting is read in a subquery, so that it is evaluated once per statement, not per row.

export const CURRENT_ORG_ID = `(SELECT nullif(current_setting('app.org_id', true), '')::uuid)`;
export const CURRENT_USER_ID = `(SELECT current_setting('app.user_id', true))`;
export const IS_ADMIN = `(SELECT current_setting('app.role', true) = 'admin')`;
export const ANY_ROLE = 'true';
export const IS_MAINTENANCE = `(SELECT current_setting('app.maintenance', true) = 'on')`;

/** SQL conditions that apply in addition to the organization. An omitted command is denied. */
export interface TablePolicies {
  select?: string;
  insert?: string;
  update?: string;
  delete?: string;
}

/** Builds the SQL that forces row-level security on `table`. */
export function buildRowSecuritySql(
  table: string,
  policies: TablePolicies,
  orgColumn = 'org_id',
): string {
  const restrict = (condition: string | undefined): string =>
    `(${orgColumn} = ${CURRENT_ORG_ID} AND (${condition ?? 'false'}))`;

  const statements = [
    `ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY`,
    // Migrations and backups see every row.
    `CREATE POLICY maintenance ON ${table} USING (${IS_MAINTENANCE})`,
    policies.select &&
      `CREATE POLICY scoped_select ON ${table} FOR SELECT USING ${restrict(policies.select)}`,
    policies.insert &&
      `CREATE POLICY scoped_insert ON ${table} FOR INSERT WITH CHECK ${restrict(policies.insert)}`,
    // USING admits every readable row, so that any reader can lock one and a forbidden update
    // raises an error instead of changing 0 rows.
    policies.update &&
      `CREATE POLICY scoped_update ON ${table} FOR UPDATE
        USING ${restrict(policies.select)} WITH CHECK ${restrict(policies.update)}`,
    policies.delete &&
      `CREATE POLICY scoped_delete ON ${table} FOR DELETE USING ${restrict(policies.delete)}`,
  ];
  return `${statements.filter(Boolean).join(';\n')};`;
}

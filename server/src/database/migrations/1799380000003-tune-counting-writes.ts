import type { MigrationInterface, QueryRunner } from 'typeorm';

// Containers that were added together share a page and are recounted together. With room for a
// second version of every row, such a recount touches no index. Existing rows are not rewritten:
// each moves to a new page the first time that it does not fit.
const FILL_FACTOR_SQL = 'ALTER TABLE containers SET (fillfactor = 50)';

// A foreign key checks and locks the same session and user once per row; this checks once per
// statement. No policy allows updating an item or deleting a session or user, so inserts suffice.
const ITEM_REFERENCES_SQL = `
  ALTER TABLE session_items DROP CONSTRAINT session_items_org_id_session_id_fkey,
    DROP CONSTRAINT session_items_org_id_scanned_by_fkey;

  CREATE FUNCTION check_item_references() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    item record;
  BEGIN
    FOR item IN SELECT DISTINCT org_id, session_id, scanned_by FROM inserted_items LOOP
      PERFORM FROM sessions session, users counter
      WHERE session.id = item.session_id AND session.org_id = item.org_id
        AND counter.id = item.scanned_by AND counter.org_id = item.org_id;
      IF NOT FOUND THEN
        RAISE 'session_id % or scanned_by % is not in organization %',
          item.session_id, item.scanned_by, item.org_id USING ERRCODE = 'foreign_key_violation';
      END IF;
    END LOOP;
    RETURN NULL;
  END $$;
  CREATE TRIGGER check_item_references AFTER INSERT ON session_items
    REFERENCING NEW TABLE AS inserted_items EXECUTE FUNCTION check_item_references()`;

export class TuneCountingWrites1799380000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(FILL_FACTOR_SQL);
    await queryRunner.query(ITEM_REFERENCES_SQL);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE containers SET (fillfactor = 90);
      DROP FUNCTION check_item_references CASCADE;
      ALTER TABLE session_items
        ADD FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id),
        ADD FOREIGN KEY (org_id, scanned_by) REFERENCES users (org_id, id)`);
  }
}

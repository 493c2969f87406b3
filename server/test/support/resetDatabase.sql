-- Emptying a database is far quicker than copying one, so tests reuse theirs.
CREATE SCHEMA test;
CREATE TABLE test.destinations AS TABLE destinations;
CREATE TABLE test.operator_settings AS TABLE operator_settings;

-- A schema change rewrites a catalogue row, which gives the row a new xmin.
CREATE VIEW test.schema_version AS
SELECT
  (SELECT count(*) FROM pg_class) AS relation_count,
  (SELECT sum(xmin::text::bigint) FROM pg_constraint) AS constraint_version,
  (SELECT sum(xmin::text::bigint) FROM pg_trigger) AS trigger_version;
CREATE TABLE test.initial_schema_version (LIKE test.schema_version);
INSERT INTO test.initial_schema_version TABLE test.schema_version;

CREATE FUNCTION test.switch_append_only_triggers(action text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE (
    SELECT string_agg(format('ALTER TABLE %s %s TRIGGER %I', tgrelid::regclass, action, tgname), '; ')
    FROM pg_trigger WHERE tgname = 'reject_rewrite'
  );
END $$;

-- Restores the rows of a new database. False when a test has changed the schema.
CREATE FUNCTION test.reset_database() RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (TABLE test.schema_version EXCEPT TABLE test.initial_schema_version) THEN
    RETURN false;
  END IF;

  -- An append-only table rejects a DELETE, and TRUNCATE would wait for the disk.
  PERFORM test.switch_append_only_triggers('DISABLE');

  -- One statement, so that foreign keys are checked when every table is empty.
  EXECUTE (
    SELECT 'WITH ' || string_agg(
      format('%I AS (DELETE FROM %I.%I)', tablename, schemaname, tablename), ', '
    ) || ' SELECT'
    FROM pg_tables
    WHERE schemaname IN ('public', 'dev', 'graphile_worker') AND tablename <> 'migrations'
  );
  PERFORM test.switch_append_only_triggers('ENABLE');
  DELETE FROM test.initial_schema_version;
  INSERT INTO test.initial_schema_version TABLE test.schema_version;

  INSERT INTO public.destinations TABLE test.destinations;
  INSERT INTO public.operator_settings TABLE test.operator_settings;
  RETURN true;
END $$;

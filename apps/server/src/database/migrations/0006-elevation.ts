import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE elevation_cells (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      south smallint NOT NULL,
      west smallint NOT NULL,
      resolution smallint NOT NULL,
      checksum text NOT NULL,
      UNIQUE (south, west)
    );

    CREATE TABLE elevation_chunks (
      cell_id integer NOT NULL REFERENCES elevation_cells ON DELETE CASCADE,
      resolution smallint NOT NULL,
      chunk_index smallint NOT NULL,
      data bytea NOT NULL,
      PRIMARY KEY (cell_id, resolution, chunk_index)
    );

    -- The data is already compressed.
    ALTER TABLE elevation_chunks ALTER COLUMN data SET STORAGE EXTERNAL;
  `.execute(database);
}

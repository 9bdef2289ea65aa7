import { sql } from 'kysely';

/** Returns `{ tableName, columnName, dataType }` for each column, with SQL names. */
export async function listColumns(database) {
  const { rows } = await sql`
    select table_name, column_name, udt_name as data_type
    from information_schema.columns where table_schema = 'public'
  `.execute(database);
  return rows;
}

export async function listTableNames(database) {
  return [...new Set((await listColumns(database)).map(({ tableName }) => tableName))];
}

/** Returns `{ tableName, columnName, targetName, deleteRule }` for each column of a foreign key. */
export async function listForeignKeys(database) {
  const { rows } = await sql`
    select conrelid::regclass::text as table_name, attname as column_name,
      confrelid::regclass::text as target_name,
      case confdeltype when 'c' then 'cascade' when 'n' then 'set null' else 'restrict' end
        as delete_rule
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where contype = 'f' and connamespace = 'public'::regnamespace
  `.execute(database);
  return rows;
}

/** Returns the cascading and nullifying foreign keys whose first column starts no usable index. */
export async function listUnindexedForeignKeys(database) {
  const { rows } = await sql`
    select conname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confdeltype in ('c', 'n') and connamespace = 'public'::regnamespace
      and not exists (
        select from pg_index
        where indrelid = conrelid and indkey[0] = attnum
          and (indpred is null or pg_get_expr(indpred, indrelid) = format('(%I IS NOT NULL)', attname))
      )
  `.execute(database);
  return rows.map(({ name }) => name);
}

/** Returns the names of the tables that have `text` in any column. */
export async function findTablesContaining(database, text) {
  const queries = (await listTableNames(database)).map(
    (tableName) => sql`
      select ${tableName}::text as name from ${sql.table(tableName)} as table_row
      where strpos(table_row::text, ${text}) > 0
    `,
  );
  const { rows } = await sql.join(queries, sql` union `).execute(database);
  return rows.map(({ name }) => name);
}

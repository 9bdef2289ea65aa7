import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table deleted_accounts (user_id_hash bytea primary key);
    insert into deleted_accounts
      select sha256(uuid_send(id)) from users where deletion_requested_at is not null;
  `.execute(database);
}

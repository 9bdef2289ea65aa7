import { appSchema, Database } from '@nozbe/watermelondb';
import { createSqliteAdapterFactory } from '../../test/sqlite-adapter';
import { AccountDatabase } from './account-database';
import { defineTable } from './table';

const notesTable = defineTable('notes', {
  bodyText: { type: 'string' },
  tags: { type: 'json' },
  rating: { type: 'number', isOptional: true },
});

const note = { id: 'a', bodyText: "it's; --", tags: ['x'], rating: null };

function createAdapter() {
  const schema = appSchema({ version: 1, tables: [notesTable.schema] });
  return createSqliteAdapterFactory()({ databaseName: 'notes', schema });
}

async function openDatabaseWithNote(adapter = createAdapter()) {
  const database = new AccountDatabase(
    new Database({ adapter, modelClasses: [notesTable.modelClass] }),
  );
  await database.write((transaction) => transaction.insertRow(notesTable, note));
  return database;
}

test('finds a row by a camelCase field', async () => {
  const database = await openDatabaseWithNote();

  expect(await database.fetchRows(notesTable, notesTable.where('bodyText', note.bodyText))).toEqual(
    [note],
  );
});

test('merges several changes to one row', async () => {
  const database = await openDatabaseWithNote();

  await database.write((transaction) => {
    transaction.updateRow(notesTable, 'a', { rating: 5 });
    transaction.updateRow(notesTable, 'a', { tags: [] });
  });

  expect(await database.findRow(notesTable, 'a')).toEqual({ ...note, rating: 5, tags: [] });
});

test.each([
  ['update', (transaction) => transaction.updateRow(notesTable, 'a', { tags: [] })],
  ['deletion', (transaction) => transaction.deleteRow(notesTable, 'a')],
])('a failed commit leaves no trace of its %s', async (_description, changeNote) => {
  const database = await openDatabaseWithNote();
  const insertOtherNote = (transaction) => transaction.insertRow(notesTable, { ...note, id: 'b' });
  await database.write(insertOtherNote);
  const failingWrite = database.write((transaction) => {
    changeNote(transaction);
    insertOtherNote(transaction);
  });
  await expect(failingWrite).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });

  await database.write((transaction) => transaction.updateRow(notesTable, 'a', { rating: 5 }));

  expect(await database.findRow(notesTable, 'a')).toEqual({ ...note, rating: 5 });
});

test('an observer receives a changed field', async () => {
  const database = await openDatabaseWithNote();
  const results = [];
  await new Promise((resolve, error) => {
    database.observeRows(notesTable)({ next: (rows) => resolve(results.push(rows)), error });
  });

  await database.write((transaction) => transaction.updateRow(notesTable, 'a', { rating: 5 }));

  expect(results).toEqual([[note], [{ ...note, rating: 5 }]]);
});

test('an observer receives the error of a failed query', async () => {
  const adapter = createAdapter();
  const database = await openDatabaseWithNote(adapter);
  await new Promise((resolve) =>
    adapter.unsafeExecute({ sqls: [['drop table notes', []]] }, resolve),
  );

  const firstResult = new Promise((next, error) =>
    database.observeRows(notesTable)({ next, error }),
  );

  await expect(firstResult).rejects.toMatchObject({
    message: expect.stringContaining('no such table'),
  });
});

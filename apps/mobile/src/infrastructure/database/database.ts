import type { SqlDriver } from '@weft/domain';
import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase, runInTransaction } from './migrate-database';
import migrations from './migrations/migrations.json';

/** The first parameter of every repository function. */
export type Executor = SqliteRemoteDatabase;
export type DatabaseOperation<Result> = (executor: Executor) => Promise<Result>;

/** One connection behind a mutex. Calling a method from inside an operation deadlocks. */
export interface Database {
  read<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Deletes every row and leaves no content in free pages or the write-ahead log. */
  erase(): Promise<void>;
  /** Removes the previous versions of changed pages from the write-ahead log. */
  truncateLog(): Promise<void>;
}

/** secure_delete overwrites deleted content. A negative cache_size is a maximum in KiB. */
const CONNECTION_PRAGMAS = `
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -32768;`;
const TRUNCATE_LOG_PRAGMA = 'pragma wal_checkpoint(truncate);';

/** Opens and migrates the database. On failure the file is left as it was. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const connection = await driver.open();
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const executor = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.query(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  async function runOperation<Result>(operation: DatabaseOperation<Result>) {
    try {
      return await operation(executor);
    } catch (error) {
      // Drizzle's message, and on Android its cause, contain the bound values, which are journal text.
      throw error instanceof DrizzleQueryError
        ? new Error(`Query failed with ${error.params.length} parameters: ${error.query}`)
        : error;
    }
  }

  async function deleteAllRows() {
    const tableNames = await connection.query(
      "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'",
      [],
    );
    await connection.execute(tableNames.map(([name]) => `delete from "${name}";`).join(''));
  }

  return {
    read: (operation) => mutex.runExclusive(() => runOperation(operation)),
    write: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, () => runOperation(operation))),
    erase: () =>
      mutex.runExclusive(async () => {
        await runInTransaction(connection, deleteAllRows);
        await connection.execute(`vacuum; ${TRUNCATE_LOG_PRAGMA}`);
      }),
    truncateLog: () => mutex.runExclusive(() => connection.execute(TRUNCATE_LOG_PRAGMA)),
  };
}

import Libsql from 'libsql';

/** A SqlDriver on libsql. Without `path`, reopening returns the same in-memory database. */
export function createLibsqlDriver(path = ':memory:') {
  const database = new Libsql(path);
  const statements = new Map();
  const connection = {
    execute: async (sql) => void database.exec(sql),
    async query(sql, parameters) {
      if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
      const statement = statements.get(sql);
      // libsql binds every JavaScript number as REAL.
      const values = parameters.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
      if (statement.columns().length > 0) return statement.raw().all(values);
      statement.run(values);
      return [];
    },
    close: async () => statements.clear(),
  };
  return { open: async () => connection };
}

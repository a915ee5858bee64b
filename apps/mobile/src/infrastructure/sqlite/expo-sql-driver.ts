import type { SqlDriver, SqlValue } from '@weft/domain';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'weft.db';

export const expoSqlDriver: SqlDriver = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      execute: (sql) => database.execAsync(sql),
      async query(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
            ...parameters,
          ]);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
};

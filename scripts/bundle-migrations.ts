// Writes the SQL migrations to one JSON module, which Metro, Jest and tsx import without a plugin.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'apps/mobile/src/infrastructure/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.join(''),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/migrations.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);

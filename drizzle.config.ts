import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './apps/mobile/src/infrastructure/database/schema/*.ts',
  out: './apps/mobile/src/infrastructure/database/migrations',
});

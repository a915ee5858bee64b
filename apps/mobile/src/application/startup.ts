import { TEMPORARY_DIRECTORY } from '@weft/domain';

import { openDatabase } from '@/infrastructure/database/database';

import { type AppContext, createAppContext, reportRejection } from './app-context';
import { watchAppLock } from './app-lock';
import { purgeExpiredEntries } from './entries/entry-use-cases';
import { startModelTasks } from './model/model-scheduler';
import { refreshPermissions } from './permission-queries';
import { recoverPickedPhotos } from './photos/photo-attachment';
import { deleteUnreferencedPhotos } from './photos/photo-files';
import { loadPreferences } from './preferences-store';
import { watchPrivacyPreferences } from './privacy-preferences';
import type { Services } from './services';
import { loadEntitlement, startEntitlementChecks } from './subscription/entitlement-store';
import { startSync } from './sync/sync-scheduler';
import { refreshToday } from './today-store';

/** Loads what the first screen needs. After a rejection it can be called again. */
export async function initializeApp(services: Services): Promise<AppContext> {
  await Promise.all([loadPreferences(), loadEntitlement()]);
  const unwatchPreferences = watchPrivacyPreferences(services);
  const database = await openDatabase(services.sqlDriver).catch((error: unknown) => {
    unwatchPreferences();
    throw error;
  });
  const context = createAppContext(services, database);
  watchAppLock(context);
  refreshToday(context.clock);
  context.events.on('foregrounded', () => {
    refreshToday(context.clock);
    void refreshPermissions(context);
  });
  return context;
}

async function startCleanup(context: AppContext): Promise<void> {
  context.events.on(
    'foregrounded',
    () => void reportRejection(context, purgeExpiredEntries(context)),
  );
  await reportRejection(context, context.fileStore.deletePath(TEMPORARY_DIRECTORY));
  await purgeExpiredEntries(context);
  await deleteUnreferencedPhotos(context);
}

const BACKGROUND_TASKS = [
  startEntitlementChecks,
  recoverPickedPhotos,
  startCleanup,
  startSync,
  startModelTasks,
];

/** Called once, after the first frame. A task that fails does not affect the others. */
export async function startBackgroundTasks(context: AppContext): Promise<void> {
  await Promise.all(
    BACKGROUND_TASKS.map((startTask) => reportRejection(context, startTask(context))),
  );
}

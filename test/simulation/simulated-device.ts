import { CloudError } from '@weft/domain';
import { mapValues, pick } from 'es-toolkit';

import { syncJournal } from '@/application/sync/sync-journal';

import { createLibsqlDriver } from '../fakes/libsql-driver';
import { createMemoryFileStore } from '../fakes/memory-file-store';
import { createTestContext } from '../support/test-context';

class CrashError extends Error {}

/** Returns an AppContext whose database and file calls all fail once `remainingCallCount` is 0. */
export async function createSimulatedDevice() {
  const crash = { remainingCallCount: Infinity };
  const injectCrash = (target) =>
    mapValues(target, (member) =>
      typeof member !== 'function'
        ? member
        : async (...parameters) => {
            // SQLite rolls back the open transaction of a process that has died.
            if (parameters[0] !== 'rollback' && crash.remainingCallCount-- <= 0)
              throw new CrashError();
            return member(...parameters);
          },
    );
  const connection = injectCrash(await createLibsqlDriver().open());
  const context = await createTestContext({
    sqlDriver: { open: async () => connection },
    fileStore: injectCrash(createMemoryFileStore()),
  });
  return { ...context, crash };
}

/** Wraps the world's store. Requests are lost, delayed or unanswered, and other steps run in between. */
function createUnreliableStore(world, runStep) {
  const { cloudStore, delayedRequests, random, statistics } = world;
  return mapValues(
    pick(cloudStore, ['list', 'get', 'put', 'delete']),
    (method, name) =>
      async (...parameters) => {
        const isWrite = name === 'put' || name === 'delete';
        if (random.isBelow(isWrite ? 0.15 : 0.03)) await runStep();
        if (!random.isBelow(isWrite ? 0.2 : 0.03)) return method(...parameters);

        statistics.lostResponseCount++;
        const outcome = random.pickItem(['dropped', 'delayed', 'partial', 'applied', 'applied']);
        if (outcome === 'delayed') delayedRequests.push(() => method(...parameters));
        if (outcome === 'applied') await method(...parameters);
        if (outcome === 'partial' && name === 'put')
          await method(parameters[0].filter(() => random.isBelow(0.5)));
        throw new CloudError('unreachable', `Simulated ${outcome} request`);
      },
  );
}

export async function syncUnreliably(world, device, runStep) {
  if (device.isSyncing || world.time < device.offlineUntil) return;
  const { crash } = device;
  const willCrash = world.random.isBelow(0.2);
  device.isSyncing = true;
  device.cloud.store = createUnreliableStore(world, willCrash ? () => {} : runStep);
  if (willCrash) crash.remainingCallCount = world.random.getInteger(90);
  try {
    await syncJournal(device);
  } catch (error) {
    if (crash.remainingCallCount >= 0) throw error;
    world.statistics.crashCount++;
  }
  if (willCrash) device.crashReporter.errors.length = 0;
  crash.remainingCallCount = Infinity;
  device.cloud.store = world.cloudStore;
  device.isSyncing = false;
}

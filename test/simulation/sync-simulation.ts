import { DAY_MS, deriveId, getPhotoPath } from '@weft/domain';
import { areEntriesEqual, getFilePath, parseEntry } from '@weft/sync';
import { uniq } from 'es-toolkit';
import assert from 'node:assert';

import { createMemoryCloudStore } from '../fakes/memory-cloud-store';
import { connectDevice, createTestCloud, readJournal, syncDevices } from '../support/sync-devices';
import { TEST_TIME } from '../support/test-context';
import { createJournalModel } from './journal-model';
import { createSimulatedDevice, syncUnreliably } from './simulated-device';
import { addThread, USER_ACTIONS, writeNewEntry } from './user-actions';

const DEVICE_COUNT = 3;
const SHORT_STEP_COUNT = 12;
const LONG_STEP_COUNT = 60;
const MAX_CONVERGENCE_ROUNDS = 6;

/** A Lehmer generator. */
function createRandom(seed) {
  let state = 1 + Number.parseInt(deriveId(seed).slice(0, 7), 16);
  const getFraction = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  return {
    getInteger,
    isBelow: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
  };
}

async function createWorld(seed, allDevices, statistics) {
  const random = createRandom(seed);
  const world = {
    random,
    statistics,
    time: TEST_TIME,
    model: createJournalModel(),
    cloudStore: createMemoryCloudStore({ pageSize: 6 }),
    delayedRequests: [],
    devices: random.isBelow(0.1) ? allDevices.slice(0, 1) : allDevices,
    losesRemoteFiles: random.isBelow(0.15),
  };
  let idCount = 0;
  for (const device of world.devices) {
    const clockSkewMs = random.isBelow(0.5) ? random.getInteger(4 * DAY_MS) - 2 * DAY_MS : 0;
    await device.database.erase();
    device.fileStore.files.clear();
    Object.assign(device, {
      clock: { getTime: () => world.time + clockSkewMs },
      cloud: createTestCloud(world.cloudStore),
      createId: () => deriveId(seed, idCount++),
      editor: null,
      offlineUntil: 0,
    });
    await connectDevice(device);
  }
  return world;
}

async function disturbCloud({ cloudStore, delayedRequests, losesRemoteFiles, random }) {
  await delayedRequests.shift()?.();
  if (random.isBelow(0.3)) cloudStore.expireCursors();
  if (!losesRemoteFiles) return;
  await cloudStore.delete(
    random.pickItem(['entries', 'threads', 'photos', ...cloudStore.files.keys()]),
    null,
  );
}

async function runStep(world) {
  const { random } = world;
  const device = random.pickItem(world.devices);
  world.time += random.getInteger(600_000);
  if (random.isBelow(0.07)) return disturbCloud(world);
  if (!random.isBelow(0.33)) return random.pickItem(USER_ACTIONS)(world, device);

  // Concurrent requests must not start overlapping user actions.
  let nestedStep = null;
  await syncUnreliably(
    world,
    device,
    () => (nestedStep ??= runStep(world).finally(() => (nestedStep = null))),
  );
}

/** Syncs the devices in turn until each has completed a run since the last write to cloud storage. */
async function syncUntilIdle({ cloudStore, devices }) {
  for (let syncCount = 0, idleCount = 0; idleCount < devices.length; syncCount++) {
    assert(syncCount < MAX_CONVERGENCE_ROUNDS * devices.length, 'Devices keep writing');
    const { writeCount } = cloudStore;
    await syncDevices(devices[syncCount % devices.length]);
    idleCount = cloudStore.writeCount === writeCount ? idleCount + 1 : 1;
  }
}

function assertCloudMatches({ cloudStore, devices, model }, entries) {
  for (const entry of entries) {
    const { value } = parseEntry(
      cloudStore.files.get(getFilePath('entry', entry.id)).bytes,
      entry.id,
    );
    assert(areEntriesEqual(value, entry), `Entry ${entry.id} differs in cloud storage`);
  }
  const photoIds = uniq(entries.flatMap(({ photos }) => photos.map(({ id }) => id)));
  for (const path of cloudStore.files.keys()) {
    assert(
      !path.startsWith('photos/') || photoIds.map(getPhotoPath).includes(path),
      `${path} is obsolete`,
    );
  }
  for (const { files } of [cloudStore, ...devices.map(({ fileStore }) => fileStore)]) {
    for (const photoId of photoIds.filter(model.isExpected)) {
      assert(files.has(getPhotoPath(photoId)), `Photo ${photoId} has no file`);
    }
  }
}

async function simulateWorld(world) {
  const { cloudStore, devices, model, random } = world;
  for (const action of [writeNewEntry, addThread]) await action(world, devices[0]);
  if (random.isBelow(0.9)) await syncDevices(...devices);
  const stepCount = random.isBelow(0.1) ? LONG_STEP_COUNT : SHORT_STEP_COUNT;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await runStep(world);
  for (const sendRequest of world.delayedRequests) await sendRequest();
  await syncUntilIdle(world);

  const journal = await readJournal(devices[0]);
  const { writeCount } = cloudStore;
  await syncDevices(random.pickItem(devices));
  assert.strictEqual(cloudStore.writeCount, writeCount, 'A second sync wrote to cloud storage');
  for (const device of devices) {
    assert.deepStrictEqual(await readJournal(device), journal);
    assert.deepStrictEqual(device.crashReporter.errors, []);
  }

  const { entries } = journal;
  const copyCount = entries.filter(({ conflictSourceId }) => conflictSourceId !== null).length;
  assertCloudMatches(world, entries);
  model.assertNothingLost(entries);
  model.assertNothingReturned(entries);
  // Versions that were uploaded on either side of a file's deletion can lack a common base.
  if (!world.losesRemoteFiles) model.assertNoFalseConflicts(entries);
  assert(devices.length > 1 || copyCount === 0, 'A single device created a conflict copy');
  world.statistics.conflictCopyCount += copyCount;
}

/** Runs one simulation per seed, and throws at the first violated invariant. */
export async function runSimulations(seeds) {
  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, createSimulatedDevice));
  const statistics = { crashCount: 0, lostResponseCount: 0, conflictCopyCount: 0 };
  for (const seed of seeds) {
    await simulateWorld(await createWorld(seed, devices, statistics)).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
  return statistics;
}

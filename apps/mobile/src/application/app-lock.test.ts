import mitt from 'mitt';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { runWithoutLocking, unlockApp, watchAppLock } from './app-lock';
import { usePreferences } from './preferences-store';

const MINUTE_MS = 60_000;

function createLockedContext() {
  const clock = { time: 0, getTime: () => clock.time };
  const deviceAuthenticator = { authenticate: async () => 'authenticated' };
  const context = { clock, events: mitt(), deviceAuthenticator };
  usePreferences.setState({ appLockEnabled: true });
  watchAppLock(context);
  context.events.emit('backgrounded');
  context.events.emit('foregrounded');
  return context;
}

async function requestShareSheet() {
  const showShareSheet = jest.fn();
  void runWithoutLocking(showShareSheet);
  await flushMicrotasks();
  return showShareSheet;
}

it('opens no system UI until the app is unlocked', async () => {
  const context = createLockedContext();
  const showShareSheet = await requestShareSheet();
  expect(showShareSheet).not.toHaveBeenCalled();
  await unlockApp(context);
  await flushMicrotasks();
  expect(showShareSheet).toHaveBeenCalledTimes(1);
});

it.each([
  ['unlocked', 1, 1],
  ['locked', 5, 0],
])(
  'is %s %i minutes after an authentication that succeeded in the background',
  async (_state, minuteCount, expectedCallCount) => {
    const context = createLockedContext();
    const unlocking = unlockApp(context);
    context.events.emit('backgrounded');
    await unlocking;
    context.clock.time += minuteCount * MINUTE_MS;
    context.events.emit('foregrounded');
    expect(await requestShareSheet()).toHaveBeenCalledTimes(expectedCallCount);
  },
);

import { NativeModules } from 'react-native';

import { createNetInfoMonitor } from './netinfo-monitor';

it('reports the connection without a reachability request', async () => {
  jest.useFakeTimers();
  // Without isInternetReachable in the native state, as on iOS, NetInfo tests reachability itself.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  const listener = jest.fn();
  const unsubscribe = createNetInfoMonitor().subscribe(listener);
  await jest.advanceTimersByTimeAsync(120_000);
  unsubscribe();
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

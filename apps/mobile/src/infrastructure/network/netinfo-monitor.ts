import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@weft/domain';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

import type { DeviceAuthenticator } from '@weft/domain';

import { defineDevSetting } from '../dev-settings';

const getResult = defineDevSetting({
  name: 'authentication',
  label: 'Unlock result',
  options: ['authenticated', 'rejected', 'unsecured'],
});

export const fakeDeviceAuthenticator: DeviceAuthenticator = {
  authenticate: async () => getResult(),
  // A browser has no app switcher.
  setSnapshotProtection: async () => undefined,
};

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoDeviceAuthenticator } from './expo-device-authenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-screen-capture');

it.each([
  [SecurityLevel.SECRET, true, 'authenticated'],
  [SecurityLevel.SECRET, false, 'rejected'],
  [SecurityLevel.NONE, false, 'unsecured'],
])(
  'without biometrics, security level %i and passcode success %s give %s',
  async (level, isPasscodeCorrect, expectedResult) => {
    getEnrolledLevelAsync.mockResolvedValue(level);
    authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) => ({
      success: isPasscodeCorrect && !disableDeviceFallback,
    }));
    expect(await expoDeviceAuthenticator.authenticate()).toBe(expectedResult);
  },
);

it('protects the app switcher snapshot with the platform’s own call', async () => {
  await expoDeviceAuthenticator.setSnapshotProtection(true);
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

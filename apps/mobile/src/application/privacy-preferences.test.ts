import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestContext } from '@test/support/test-context';

import { updatePreferences } from './preferences-store';
import { initializeApp } from './startup';

jest.mock('expo-router', () => ({}));

it('applies a stored analytics opt-out before the crash reporter is ever enabled', async () => {
  jest.useFakeTimers();
  await AsyncStorage.setItem('weft.preferences', JSON.stringify({ analyticsEnabled: false }));
  const crashReporter = { setEnabled: jest.fn() };
  const context = await initializeApp(await createTestContext({ crashReporter }));
  expect(crashReporter.setEnabled.mock.calls).toEqual([[false]]);

  await updatePreferences(context, { analyticsEnabled: true });
  expect(crashReporter.setEnabled).toHaveBeenLastCalledWith(true);
});

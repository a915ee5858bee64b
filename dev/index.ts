/* eslint-disable @typescript-eslint/no-require-imports -- Each module imports adapters that throw on the other platform. */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser-entry');
else require('./phone-entry');

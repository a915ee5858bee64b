import type { ExpoConfig } from 'expo/config';

import productionConfig from '../apps/mobile/app.json';

/** The production configuration, with its relative paths resolved from this directory. */
const config: ExpoConfig = JSON.parse(
  JSON.stringify(productionConfig.expo).replaceAll('"./', '"../apps/mobile/'),
);

export default {
  ...config,
  platforms: ['ios', 'android', 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android?.package}.dev` },
  web: { output: 'single', lang: 'en-GB', favicon: config.icon },
} satisfies ExpoConfig;

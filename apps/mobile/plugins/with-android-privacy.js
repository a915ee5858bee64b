const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const RULES_NAME = 'data_extraction_rules';

/** Excludes the app from cloud backup and keeps device-to-device transfer. */
function withDataExtractionRules(config) {
  const configWithAttribute = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifestConfig;
  });
  return withDangerousMod(configWithAttribute, [
    'android',
    async (modConfig) => {
      const outputDirectory = join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await cp(join(__dirname, `${RULES_NAME}.xml`), join(outputDirectory, `${RULES_NAME}.xml`));
      return modConfig;
    },
  ]);
}

/**
 * expo-speech-recognition passes transcripts to Log.d. The R8 rule in app.json removes those calls,
 * which requires the default rules file without -dontoptimize.
 */
function withR8Optimization(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    modResults.contents = modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return gradleConfig;
  });
}

module.exports = (config) => withPlugins(config, [withDataExtractionRules, withR8Optimization]);

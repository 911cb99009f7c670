// @ts-check
const { withProjectBuildGradle } = require('expo/config-plugins');

const REPOSITORY_BLOCK = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") }
      }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

/**
 * Resolves `app.notifee:core` from the npm package alone. notifee registers that repository too late
 * under `--configure-on-demand`, and its dynamic version would also be looked up on JitPack.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withNotifeeRepository = config =>
  withProjectBuildGradle(config, gradleConfig => {
    if (!gradleConfig.modResults.contents.includes(REPOSITORY_BLOCK)) {
      gradleConfig.modResults.contents += REPOSITORY_BLOCK;
    }
    return gradleConfig;
  });

module.exports = withNotifeeRepository;

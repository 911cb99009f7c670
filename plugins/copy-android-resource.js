// @ts-check
const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies `sourcePath`, relative to the project root, to `resourcePath` in Android's `res`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sourcePath: string, resourcePath: string }>}
 */
module.exports = (config, { sourcePath, resourcePath }) =>
  withDangerousMod(config, [
    'android',
    modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      fs.cpSync(
        path.join(projectRoot, sourcePath),
        path.join(platformProjectRoot, 'app/src/main/res', resourcePath)
      );
      return modConfig;
    },
  ]);

import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** The release configuration with the browser added. Plugins only affect native builds. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.join(projectRoot, '..'), { skipPlugins: true });
  const { name, slug, version, userInterfaceStyle } = exp;
  return { name, slug, version, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
}

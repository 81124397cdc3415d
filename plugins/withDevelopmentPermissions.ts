import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEVELOPMENT_VARIANTS = ['debug', 'debugOptimized'];

async function grantIn(manifestPath: string, permissions: string[]) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  const declared = manifest['uses-permission'] ?? [];
  manifest['uses-permission'] = [
    ...declared.filter(({ $ }) => !permissions.includes($['android:name'])),
    ...permissions.map((name) => ({ $: { 'android:name': name, 'tools:node': 'replace' } })),
  ];
  await writeAndroidManifestAsync(manifestPath, { manifest });
}

/**
 * Gives blocked permissions back to the debug variants, whose manifests outrank the main one.
 * A release thus lacks them with no setting to remember.
 */
const withDevelopmentPermissions: ConfigPlugin<string[]> = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const variant of DEVELOPMENT_VARIANTS) {
        await grantIn(path.join(sources, variant, 'AndroidManifest.xml'), permissions);
      }
      return mod;
    },
  ]);

export default withDevelopmentPermissions;

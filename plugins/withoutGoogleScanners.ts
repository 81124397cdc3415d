import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import withGradleProperty from './withGradleProperty';

const { getMainApplicationOrThrow, removeMetaDataItemFromMainApplication } = AndroidConfig.Manifest;

/** With this entry, expo-camera's manifest has Google Play download a scanner on install. */
const SCANNER_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';

const withoutScannerDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    const removal = { $: { 'android:name': SCANNER_DOWNLOAD, 'tools:node': 'remove' } };
    removeMetaDataItemFromMainApplication(application, SCANNER_DOWNLOAD);
    application['meta-data'] = [...(application['meta-data'] ?? []), removal];
    return mod;
  });

/**
 * Finishes what expo-camera's `barcodeScannerEnabled: false` begins. Both take effect only because
 * package.json has expo-camera built from source.
 */
const withoutGoogleScanners: ConfigPlugin = (config) =>
  withGradleProperty(withoutScannerDownload(config), [
    'expo.camera.document-scanner-enabled',
    'false',
  ]);

export default withoutGoogleScanners;

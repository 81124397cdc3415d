import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withInfoPlist,
} from 'expo/config-plugins';

// The mark covers all that is in the folder. File operations can reset it, so each launch sets it.
const EXCLUDE_DOCUMENTS = `\
    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not keep the photos out of backups: %@", error.localizedDescription)
    }`;

const withoutRecordsInBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

/** Keeps the records, and the document directory with the photos, out of the device's backups. */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(withoutRecordsInBackup(config), (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'ribbonbook-no-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutIosBackup;

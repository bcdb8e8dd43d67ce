const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-file-system cannot set this attribute, and iOS may purge the cache directory, which would
// lose a receipt that is not yet sent. The directory is that of src/device/accountFiles.js.
const SWIFT_SOURCE = `    do {
      var directoryUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("accountFiles", isDirectory: true)
      try FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try directoryUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding accountFiles from backups failed: %@", error.localizedDescription)
    }`;

/** Excludes the account's files from iOS backups at every launch, before JavaScript starts. */
module.exports = function withAccountFilesBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'account-files-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};

const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// File operations can reset the attribute, so it is set at every launch.
const EXCLUSION_SOURCE = `    var documentsURL = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`;

/** Excludes the documents directory (database, photos and voice memos) from iOS backups. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, which fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '    //',
    }).contents;
    return modConfig;
  });
};

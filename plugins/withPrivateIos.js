const { CodeGenerator, withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

// Run at each launch, before the database opens, because file operations can reset the flag.
const EXCLUDE_FROM_BACKUP = `    var diaryFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: diaryFolder, withIntermediateDirectories: true)
    var diaryFolderValues = URLResourceValues()
    diaryFolderValues.isExcludedFromBackup = true
    try? diaryFolder.setResourceValues(diaryFolderValues)`;

const withoutBackup = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws if the template has lost this line, so a build can never quietly go without it.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'exclude-diary-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** List this before expo-notifications: plugins act in reverse order, and that one adds push. */
module.exports = (config) => withoutPush(withoutBackup(config));

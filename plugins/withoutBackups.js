// Keeps the database and files out of Google's backup, device-to-device transfer and iCloud Backup.
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require("expo/config-plugins");
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

// Set at every launch, because iOS can drop the mark when a folder is touched.
const EXCLUDE_FROM_ICLOUD = `
    for directory: FileManager.SearchPathDirectory in [.documentDirectory, .applicationSupportDirectory] {
      if var folder = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? folder.setResourceValues(values)
      }
    }
`;

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{/;

function withAndroidRules(config) {
  const withFile = withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, "no_extraction.xml"), EXTRACTION_RULES);
      return mod;
    }
  ]);
  return withAndroidManifest(withFile, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:allowBackup": "false",
      "android:fullBackupContent": "false",
      "android:dataExtractionRules": "@xml/no_extraction"
    });
    return mod;
  });
}

function withIcloudExclusion(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error("AppDelegate has no launch method in which to switch off iCloud Backup.");
    if (!contents.includes("isExcludedFromBackup"))
      mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_FROM_ICLOUD}`);
    return mod;
  });
}

module.exports = (config) => withIcloudExclusion(withAndroidRules(config));

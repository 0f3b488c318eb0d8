// Removes what libraries add for push messages, metrics and on-demand downloads.
// List it first in app.json: the plugin listed first has the last word.
const { AndroidConfig, withAndroidManifest, withDangerousMod, withEntitlementsPlist } = require("expo/config-plugins");
const { readdirSync } = require("node:fs");
const { join } = require("node:path");

const { Manifest, Permissions } = AndroidConfig;

const SWITCHES = {
  "android.webkit.WebView.MetricsOptOut": "true",
  "android.webkit.WebView.EnableSafeBrowsing": "false",
  firebase_messaging_auto_init_enabled: "false",
  firebase_data_collection_default_enabled: "false"
};

const REMOVED = {
  "meta-data": ["com.google.mlkit.vision.DEPENDENCIES"],
  service: [
    "expo.modules.notifications.service.ExpoFirebaseMessagingService",
    "com.google.android.gms.metadata.ModuleDependencies"
  ]
};

function withQuietManifest(config) {
  return withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(Manifest.ensureToolsAvailable(mod.modResults));
    for (const [name, value] of Object.entries(SWITCHES))
      Manifest.addMetaDataItemToMainApplication(application, name, value);
    for (const [element, names] of Object.entries(REMOVED)) {
      application[element] = [
        ...(application[element] ?? []).filter(({ $ }) => !names.includes($["android:name"])),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } }))
      ];
    }
    return mod;
  });
}

/** app.json blocks the network permission. Debug builds get it back, to load their code from the developer's machine. */
function withNetworkWhileDebugging(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, "app/src");
      for (const variant of readdirSync(sources).filter((name) => name.startsWith("debug"))) {
        const path = join(sources, variant, "AndroidManifest.xml");
        const manifest = await Manifest.readAndroidManifestAsync(path);
        Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return mod;
    }
  ]);
}

function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

module.exports = (config) => withoutPush(withNetworkWhileDebugging(withQuietManifest(config)));

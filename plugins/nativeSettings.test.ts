import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, symlinkSync, existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";

import { scratchFolder } from "../src/test/nodeCore";

const project = scratchFolder();
const read = (path) => readFileSync(join(project, path), "utf8");
const IOS = "ios/NotesTasksExpense";

const isRemoved = ({ $ }) => $["tools:node"] === "remove";
const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");
const readManifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

let manifest;

beforeAll(async () => {
  for (const entry of ["app.json", "package.json", "assets", "plugins"])
    cpSync(entry, join(project, entry), { recursive: true });
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install", "--template", resolve("node_modules/expo/template.tgz")],
    {
      cwd: project,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" }
    }
  );
  manifest = await readManifest(join(project, "android/app/src/main/AndroidManifest.xml"));
}, 300_000);

describe("Android", () => {
  test("the app and its libraries ask only for what a feature uses, and never for the network", async () => {
    const { dependencies } = JSON.parse(read("package.json"));
    const libraries = Object.keys(dependencies).map(
      (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`
    );
    const manifests = [manifest, ...(await Promise.all(libraries.filter(existsSync).map(readManifest)))];
    const declared = manifests.flatMap((each) => each["uses-permission"] ?? []);
    const removed = declared.filter(isRemoved).map(nameOf);
    const reasons = {
      ACCESS_COARSE_LOCATION: "location notes",
      ACCESS_FINE_LOCATION: "location notes",
      CAMERA: "the scanner",
      DETECT_SCREEN_CAPTURE: "the library that blanks the app switcher's preview needs it to start",
      MODIFY_AUDIO_SETTINGS: "voice notes",
      POST_NOTIFICATIONS: "reminders",
      RECEIVE_BOOT_COMPLETED: "reminders after a restart",
      RECORD_AUDIO: "voice notes",
      SCHEDULE_EXACT_ALARM: "reminders on the minute",
      USE_BIOMETRIC: "the app lock",
      USE_FINGERPRINT: "the app lock",
      VIBRATE: "reminders"
    };
    expect(new Set(declared.map(nameOf).filter((name) => !removed.includes(name)))).toEqual(
      new Set(Object.keys(reasons))
    );
    expect(read("android/app/src/debug/AndroidManifest.xml")).toContain("android.permission.INTERNET");
  });

  test("cloud backup and device transfer are off", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/no_extraction"
    });
    const rules = read("android/app/src/main/res/xml/no_extraction.xml");
    for (const route of ["cloud-backup", "device-transfer"]) {
      expect(rules).toMatch(new RegExp(`<${route}>[^]*<exclude domain="root"[^]*</${route}>`));
    }
    expect(rules).not.toContain("<include");
  });

  test("ML Kit, push and metrics are left out", () => {
    const { "meta-data": metaData, service } = manifest.application[0];
    expect([...metaData, ...service].filter(isRemoved).map(nameOf)).toEqual([
      "com.google.mlkit.vision.DEPENDENCIES",
      "expo.modules.notifications.service.ExpoFirebaseMessagingService",
      "com.google.android.gms.metadata.ModuleDependencies"
    ]);
    expect(Object.fromEntries(metaData.map(({ $ }) => [$["android:name"], $["android:value"]]))).toMatchObject({
      "android.webkit.WebView.MetricsOptOut": "true",
      "expo.modules.updates.ENABLED": "false",
      firebase_messaging_auto_init_enabled: "false"
    });
    expect(read("android/gradle.properties")).toContain("expo.camera.barcode-scanner-enabled=false");
    expect(read("android/gradle.properties")).not.toMatch(/enableMinifyInReleaseBuilds=true/);
    expect(JSON.parse(read("package.json")).expo.autolinking.android.buildFromSource).toContain("expo-camera");
  });
});

describe("iOS", () => {
  test("each permission gives our own reason, and nothing runs in the background", () => {
    const plist = read(`${IOS}/Info.plist`);
    const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)<\/string>/g)];
    expect(reasons.map(([, name]) => name).sort()).toEqual([
      "Camera",
      "FaceID",
      "LocationWhenInUse",
      "Microphone",
      "PhotoLibrary"
    ]);
    for (const [, , reason] of reasons) expect(reason).toMatch(/on this device|app lock/);
    expect(plist).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  });

  test("there is no push or iCloud entitlement", () => {
    const entitlements = readdirSync(join(project, IOS)).find((name) => name.endsWith(".entitlements"));
    expect(read(`${IOS}/${entitlements}`)).not.toContain("<key>");
  });

  test("the data is marked to stay out of iCloud Backup at launch", () => {
    expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true/
    );
  });
});

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { runExpo } from "../../scripts/runExpo.mjs";

const require = createRequire(import.meta.url);
const { dependencies } = require("../../package.json");

const PROJECT_FILES = ["app.json", "package.json", "assets", "native", "plugins"];
const ANDROID_MAIN = "android/app/src/main";
const directory = fs.mkdtempSync(path.join(os.tmpdir(), "cairnlight-prebuild-"));

const readOutput = (file) => fs.readFileSync(path.join(directory, file), "utf8");
const readManifest = () => readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
const readXcodeProject = () => readOutput("ios/Cairnlight.xcodeproj/project.pbxproj");
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.at(-1));
const listPlistKeys = (file) => listMatches(readOutput(file), /<key>(.+?)<\/key>/g).sort();

/** Merges the app's permissions with those of its libraries' manifests, as Gradle does. */
function listMergedPermissions() {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, "utf8"));
  const tags = listMatches([readManifest(), ...libraryManifests].join(), /<uses-permission[^>]+>/g);
  const getName = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

before(() => {
  for (const file of PROJECT_FILES)
    fs.cpSync(file, path.join(directory, file), { recursive: true });
  fs.symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"), "junction");
  const template = path.resolve("node_modules/expo/template.tgz");
  runExpo(["prebuild", "--no-install", "--template", template], {
    cwd: directory,
    env: { CI: "1" },
  });
});

after(() => fs.rmSync(directory, { recursive: true }));

describe("iOS", () => {
  test("the targets are the app and the widget extension", () => {
    const names = listMatches(readXcodeProject(), /\/\* (\w+) \*\/ = \{\s+isa = PBXNativeTarget/g);
    assert.deepEqual(names.sort(), ["Cairnlight", "ExpoWidgetsTarget"]);
  });

  test("native/ compiles into the app target only", () => {
    const targets = listMatches(readXcodeProject(), /isa = PBXNativeTarget;[^}]+/g);
    const owners = targets.filter((target) =>
      /fileSystemSynchronizedGroups[^;]+native/.test(target),
    );
    assert.deepEqual(
      owners.map((target) => target.match(/\bname = "?(\w+)/)[1]),
      ["Cairnlight"],
    );
  });

  test("the app is entitled to HealthKit and its App Group only", () => {
    assert.deepEqual(listPlistKeys("ios/Cairnlight/Cairnlight.entitlements"), [
      "com.apple.developer.healthkit",
      "com.apple.security.application-groups",
    ]);
  });

  test("both targets share one App Group", () => {
    for (const target of ["Cairnlight", "ExpoWidgetsTarget"]) {
      assert.match(readOutput(`ios/${target}/${target}.entitlements`), /group\.app\.cairnlight</);
      assert.match(readOutput(`ios/${target}/Info.plist`), /group\.app\.cairnlight</);
    }
  });

  test("the widget has three sizes", () => {
    assert.match(
      readOutput("ios/ExpoWidgetsTarget/Missions.swift"),
      /supportedFamilies\(\[\.systemSmall, \.systemMedium, \.systemLarge\]\)/,
    );
  });

  test("each usage description is for a feature of the app, in its own words", () => {
    const descriptions = readOutput("ios/Cairnlight/Info.plist").matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g,
    );
    assert.deepEqual(
      Object.fromEntries([...descriptions].map(([, name, firstWord]) => [name, firstWord])),
      {
        Camera: "Cairnlight",
        HealthShare: "Cairnlight",
        // expo-dev-client adds this one, and a build phase that strips it from release builds.
        LocalNetwork: "Expo",
        LocationWhenInUse: "Cairnlight",
        Microphone: "Cairnlight",
        PhotoLibrary: "Cairnlight",
        PhotoLibraryAdd: "Cairnlight",
        SpeechRecognition: "Cairnlight",
      },
    );
  });

  test("there is no background mode, Live Activity or file sharing", () => {
    const keys = listPlistKeys("ios/Cairnlight/Info.plist");
    assert.deepEqual(
      keys.filter((key) => /BackgroundModes|LiveActivities|FileSharing/.test(key)),
      [],
    );
  });
});

describe("Android", () => {
  test("each permission is for a feature of the app", () => {
    assert.deepEqual(listMergedPermissions(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "VIBRATE",
      "health.READ_EXERCISE",
      "health.READ_HYDRATION",
      "health.READ_MINDFULNESS",
    ]);
  });

  test("system backups include only the cloud copy's secret", () => {
    const ruleNames = listMatches(
      readManifest(),
      /android:(?:fullBackupContent|dataExtractionRules)="@(xml\/\w+)"/g,
    );
    const rules = ruleNames.map((name) => readOutput(`${ANDROID_MAIN}/res/${name}.xml`)).join();
    // One each for Android 11 backup, Android 12 cloud backup and device transfer.
    const expectedIncludes = Array(3).fill('domain="file" path="backup-secrets.txt"');
    assert.deepEqual(listMatches(rules, /<include (domain="\w+" path=".+?")/g), expectedIncludes);
  });

  test("the widget updates every 30 minutes", () => {
    assert.match(readManifest(), /<receiver android:name="\.widget\.Missions"/);
    assert.match(
      readOutput(`${ANDROID_MAIN}/res/xml/widgetprovider_missions.xml`),
      /updatePeriodMillis="1800000"/,
    );
  });

  test("the widget's fonts are bundled", () => {
    assert.deepEqual(fs.readdirSync(path.join(directory, ANDROID_MAIN, "assets/fonts")), [
      "Fraunces_600SemiBold.ttf",
      "Inter_500Medium.ttf",
    ]);
  });

  test("the launcher and Assistant shortcuts open the confirmation screen", () => {
    assert.match(readManifest(), /"android\.app\.shortcuts" android:resource="@xml\/shortcuts"/);
    assert.deepEqual(
      listMatches(readOutput(`${ANDROID_MAIN}/res/xml/shortcuts.xml`), /"(cairnlight:.+?)"/g),
      ["cairnlight://log", "cairnlight://log{?mission}", "cairnlight://log"],
    );
  });

  test("Health Connect's requirements are met", () => {
    assert.match(readOutput("android/gradle.properties"), /^android\.minSdkVersion=26$/m);
    assert.match(readManifest(), /ACTION_SHOW_PERMISSIONS_RATIONALE/);
    assert.match(readManifest(), /VIEW_PERMISSION_USAGE/);
  });

  test("Health Connect's privacy link opens the privacy screen", () => {
    const manifest = readManifest();
    assert.match(manifest, /"\.HealthPrivacyActivity"[^>]*>\s*<intent-filter>\s*<[^>]+RATIONALE/);
    assert.match(manifest, /<activity-alias [^>]*targetActivity="\.HealthPrivacyActivity"/);
    assert.ok(manifest.lastIndexOf("<activity ") < manifest.indexOf("<activity-alias "));
    assert.match(
      readOutput(`${ANDROID_MAIN}/java/app/cairnlight/HealthPrivacyActivity.kt`),
      /"cairnlight:\/\/privacy"/,
    );
  });

  test("the patch adds the time of a tap to the widget library", () => {
    const sourceDirectory = "node_modules/react-native-android-widget";
    const patchDirectory = path.join(directory, "patched");
    for (const file of ["package.json", "patches", sourceDirectory]) {
      fs.cpSync(file, path.join(patchDirectory, file), { recursive: true });
    }

    const cli = path.resolve("node_modules/patch-package/index.js");
    execFileSync(process.execPath, [cli, "--error-on-fail", "--error-on-warn"], {
      cwd: patchDirectory,
    });

    const provider = "android/src/main/java/com/reactnativeandroidwidget/RNWidgetProvider.java";
    assert.match(readOutput(`patched/${sourceDirectory}/${provider}`), /"clickedAtMs"/);
  });
});

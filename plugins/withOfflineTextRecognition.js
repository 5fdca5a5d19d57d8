// Bundles ML Kit's Latin model, so that recognition works offline, and removes the components
// that upload its usage reports or download further models.
const { AndroidConfig, withAndroidManifest, withAppBuildGradle } = require('expo/config-plugins');

const BUNDLED_MODEL = 'com.google.mlkit:text-recognition:16.0.1';
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const REMOVED_ELEMENTS = [
  ['service', `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`],
  ['service', `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`],
  [
    'receiver',
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
  ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
];

module.exports = function withOfflineTextRecognition(config) {
  config = withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(BUNDLED_MODEL)) {
      gradleConfig.modResults.contents += `\ndependencies {\n    implementation("${BUNDLED_MODEL}")\n}\n`;
    }
    return gradleConfig;
  });
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, name] of REMOVED_ELEMENTS) {
      application[tag] = (application[tag] ?? []).filter(
        (element) => element.$['android:name'] !== name,
      );
      application[tag].push({ $: { 'android:name': name, 'tools:node': 'remove' } });
    }
    return manifestConfig;
  });
};

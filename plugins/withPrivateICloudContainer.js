// react-native-cloud-storage publishes the iCloud container in the Files app. Mods run in reverse
// order, so this plugin must be listed before that one.
const { withInfoPlist } = require('expo/config-plugins');

module.exports = function withPrivateICloudContainer(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSUbiquitousContainers;
    return plistConfig;
  });
};

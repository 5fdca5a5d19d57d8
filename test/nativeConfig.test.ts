import { execSync } from 'node:child_process';

let infoPlist;
let entitlements;
let manifest;

const listNames = (elements, { isRemoved }) =>
  elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  ({ manifest } = android.manifest);
});

describe('iOS', () => {
  it('asks only for the camera, the photo library and the local network', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('allows no arbitrary loads', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('is entitled to its iCloud container', () => {
    expect(entitlements['com.apple.developer.ubiquity-container-identifiers']).toEqual([
      'iCloud.app.keepsakearchive',
    ]);
  });

  it('keeps the iCloud container out of the Files app', () => {
    expect(infoPlist.NSUbiquitousContainers).toBeUndefined();
  });
});

describe('Android', () => {
  it('requests only the camera, the network and vibration', () => {
    expect(listNames(manifest['uses-permission'], { isRemoved: false }).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['RECORD_AUDIO', 'READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE'])(
    'removes the %s permission that libraries declare',
    (name) => {
      expect(listNames(manifest['uses-permission'], { isRemoved: true })).toContain(
        `android.permission.${name}`,
      );
    },
  );

  it('opts out of Auto Backup, which would restore rows without their files', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['service', 'TransportBackendDiscovery'],
    ['service', 'JobInfoSchedulerService'],
    ['receiver', 'AlarmManagerSchedulerBroadcastReceiver'],
    ['meta-data', 'mlkit.vision.DEPENDENCIES'],
  ])('removes the ML Kit %s %s', (tag, name) => {
    expect(listNames(manifest.application[0][tag], { isRemoved: true })).toContainEqual(
      expect.stringContaining(name),
    );
  });
});

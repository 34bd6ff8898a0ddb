// Checks the native configuration that a release build would be generated from.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

function introspectConfig(environment) {
  const cliArguments = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, LEVELKICK_DEVELOPMENT_BUILD: '', ...environment };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { env }));
}

const getManifest = (config) => config._internal.modResults.android.manifest.manifest;

function listGrantedPermissions(config) {
  const permissions = getManifest(config)['uses-permission'];
  return permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}

const config = introspectConfig();
const [application] = getManifest(config).application;
const { infoPlist, expoPlist } = config._internal.modResults.ios;

test('Android grants only VIBRATE', () => {
  assert.deepEqual(listGrantedPermissions(config), ['android.permission.VIBRATE']);
});

test('Android removes INTERNET from the manifests of libraries too', () => {
  const permission = getManifest(config)['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.INTERNET',
  );
  assert.equal(permission.$['tools:node'], 'remove');
});

test('a development build keeps INTERNET', () => {
  const developmentConfig = introspectConfig({ LEVELKICK_DEVELOPMENT_BUILD: '1' });
  assert.ok(listGrantedPermissions(developmentConfig).includes('android.permission.INTERNET'));
});

test('Android backup is off', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('iOS leaves the stored data out of backups', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test('updates are off on both platforms', () => {
  const entry = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'expo.modules.updates.ENABLED',
  );
  assert.deepEqual([entry.$['android:value'], expoPlist.EXUpdatesEnabled], ['false', false]);
});

test('iOS declares no tracking and no collected data', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
  assert.deepEqual([NSPrivacyTracking, NSPrivacyCollectedDataTypes], [false, []]);
});

test('iOS declares no non-exempt encryption', () => {
  assert.equal(infoPlist.ITSAppUsesNonExemptEncryption, false);
});

test('iOS asks only to add an image to Photos', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys, ['NSPhotoLibraryAddUsageDescription']);
});

test('iOS adopts the scene life cycle', () => {
  assert.ok(infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
});

test('the Android navigation bar is dark', () => {
  const { style } = config._internal.modResults.android.styles.resources;
  const theme = style.find(({ $ }) => $.name === 'AppTheme');
  const item = theme.item.find(({ $ }) => $.name === 'android:windowLightNavigationBar');
  assert.equal(item._, 'false');
});

import { AndroidConfig } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';

import { inspectPrebuild } from './expoCli';
import { readAndroidProject } from './readAndroidProject';

const phone = await inspectPrebuild('mobile', 'android', readAndroidProject);
const wear = await inspectPrebuild('wear', 'android', readAndroidProject);

describe('the Android phone app', () => {
  test('requests only the expected permissions', () => {
    expect(phone.releasePermissions).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test("gives the system's controls the accent color", () => {
    expect(phone.valuesXml).toContain('<item name="colorAccent">#FFC24B</item>');
  });

  test.each(['watchlink.WatchLinkModule', 'networkcost.NetworkCostModule'])('links %s', (name) => {
    expect(phone.linkedClassNames).toContain(`app.furrow.${name}`);
  });

  // From Android 12, `allowBackup` does not cover a transfer. The rules name only shared preferences.
  test('keeps its databases and files out of backups and device transfers', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(phone.manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

describe('the Wear OS app', () => {
  test('requests only the expected permissions', () => {
    expect(wear.releasePermissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('can reach Metro in a debug build', () => {
    expect(wear.debugPermissions).toContain('INTERNET');
  });

  test('links the transport, the session module and its ambient listener', () => {
    const classNames = wear.linkedClassNames.filter((name) => name.startsWith('app.furrow.'));

    expect(classNames.sort()).toEqual([
      'app.furrow.watchlink.WatchLinkModule',
      'app.furrow.wearsession.WearSessionModule',
      'app.furrow.wearsession.WearSessionPackage',
    ]);
  });

  test("does not link the phone's map, although it imports the phone's theme", () => {
    expect(phone.linkedPackageNames).toContain('@rnmapbox/maps');
    expect(wear.linkedPackageNames).not.toContain('@rnmapbox/maps');
  });

  test('requires a watch', () => {
    expect(wear.manifest.manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ]);
  });

  test('declares that it needs the phone app', () => {
    const isStandalone = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      wear.manifest,
      'com.google.android.wearable.standalone',
    );

    expect(isStandalone).toBe('false');
  });

  test('advertises the capability that the phone looks for', () => {
    expect(wear.valuesXml).toContain('<item>furrow_watch</item>');
  });

  test('passes turns of the crown to the session module', () => {
    expect(wear.mainActivitySource).toMatch(/handleRotaryEvent\(event\).*\n}\n$/);
  });

  test('disables swipe-to-dismiss', () => {
    expect(wear.valuesXml).toContain('<item name="android:windowSwipeToDismiss">false</item>');
  });

  test("has the phone's application id", () => {
    expect([phone.applicationId, wear.applicationId]).toEqual([
      'app.furrow.mobile',
      'app.furrow.mobile',
    ]);
  });

  test("has a version code above the phone's", () => {
    expect(wear.versionCode).toBeGreaterThan(phone.versionCode);
  });
});

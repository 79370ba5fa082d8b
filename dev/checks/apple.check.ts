import appConfig from '@furrow/mobile/app.json';
import { describe, expect, test } from 'vitest';

import { inspectPrebuild } from './expoCli';
import { readAppleProject } from './readAppleProject';

const project = await inspectPrebuild('mobile', 'ios', readAppleProject);

describe('the iPhone app', () => {
  test('has a usage description for exactly the protected APIs that it links', () => {
    const entries = Object.entries(project.phoneInfo);

    const descriptions = entries.filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Furrow /),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^Furrow /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Furrow /),
      // expo-location links Core Motion, and App Store Connect rejects that without a description.
      NSMotionUsageDescription: expect.stringMatching(/^Furrow /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Furrow /),
    });
  });

  test("removes the development client's usage description from a release", () => {
    expect(project.xcodeProject).toContain('Strip Local Network Keys for Release');
  });

  test('has the privacy manifest of app.json', () => {
    expect(project.privacyManifest).toEqual(appConfig.expo.ios.privacyManifests);
  });

  test('declares only the expected background modes', () => {
    // The config plugin of expo-task-manager adds `fetch` unconditionally.
    expect(project.phoneInfo.UIBackgroundModes).toEqual(['fetch', 'location']);
  });

  test('links the watch transport and activates it at launch', () => {
    expect(project.modulesByName['@furrow/watch-link']).toMatchObject({
      pods: [{ podName: 'WatchLink' }],
      modules: [{ class: 'WatchLinkModule' }],
      appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
    });
  });

  test('excludes its storage from backups at launch', () => {
    expect(project.modulesByName['backup-exclusion']).toMatchObject({
      pods: [{ podName: 'BackupExclusion' }],
      appDelegateSubscribers: ['BackupExclusionAppDelegateSubscriber'],
    });
  });

  test('links the network cost module', () => {
    expect(project.modulesByName['network-cost']).toMatchObject({
      pods: [{ podName: 'NetworkCost' }],
      modules: [{ class: 'NetworkCostModule' }],
    });
  });

  test('embeds the watch app', () => {
    expect(project.xcodeProject).toContain('FurrowWatch.app in Embed Watch Content');
  });
});

describe('the Apple Watch app', () => {
  test('declares background location and its need for the phone app', () => {
    expect(project.watchInfo).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Furrow /),
      UIBackgroundModes: ['location'],
      WKApplication: true,
      WKRunsIndependentlyOfCompanionApp: false,
    });
  });

  test.each([
    'SDKROOT = watchos;',
    'WATCHOS_DEPLOYMENT_TARGET = 11.0;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.furrow.mobile.watchkitapp;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.furrow.mobile;',
    'INFOPLIST_FILE = ../targets/watch/Info.plist;',
  ])('builds with %s', (buildSetting) => {
    expect(project.xcodeProject).toContain(buildSetting);
  });

  test('has an icon', () => {
    expect(project.hasWatchIcon).toBe(true);
  });
});

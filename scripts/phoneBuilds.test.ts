import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import manifest from '../mobile/package.json';
import { expo } from './expo';
import { rootDir } from './paths';

describe('the native projects that a team would generate', () => {
  const settings = {
    CREW_SERVER_URL: 'https://travel.example.com',
    CREW_LINK_DOMAIN: 'travel.example.com',
    CREW_APP_ID: 'com.example.travel',
  };
  let config, plist, entitlements, android, application, gradle;

  beforeAll(async () => {
    config = JSON.parse(await expo(['config', '--type', 'introspect', '--json'], settings));
    const { ios, android: generated } = config._internal.modResults;
    ({ infoPlist: plist, entitlements } = ios);
    android = generated.manifest.manifest;
    application = android.application[0];
    gradle = Object.fromEntries(generated.gradleProperties.map(({ key, value }) => [key, value]));
  });

  it("carry the team's identity and server", () => {
    expect(config.ios.bundleIdentifier).toBe('com.example.travel');
    expect(android.$.package).toBe('com.example.travel');
    expect(config.extra.serverUrl).toBe('https://travel.example.com');
  });

  it('refuse a server address that is not https', async () => {
    await expect(
      expo(['config', '--json'], { CREW_SERVER_URL: 'http://travel.example.com' }),
    ).rejects.toThrow(/CREW_SERVER_URL/);
  });

  it('allow no plain http and no Android backup', () => {
    expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('explain the camera and the library, and never ask for the microphone', () => {
    expect(plist.NSCameraUsageDescription).toMatch(/receipts/);
    expect(plist.NSPhotoLibraryUsageDescription).toMatch(/receipt/);
    expect(plist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(android['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
    });
  });

  it("open invite links, by the team's domain and by the app's scheme", () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:travel.example.com']);
    expect(plist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('crewtravel');
    const links = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(links).toContainEqual({ $: { 'android:scheme': 'crewtravel' } });
    expect(links).toContainEqual({
      $: {
        'android:scheme': 'https',
        'android:host': 'travel.example.com',
        'android:pathPrefix': '/invite/',
      },
    });
  });

  it('can receive pushes, and fetch no updates from elsewhere', () => {
    expect(entitlements['aps-environment']).toBe('production');
    expect(gradle['android.extraMavenRepos']).toContain('notifee');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('may show news through Sleep Focus, fetch in the background, and ask for exact alarms', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
    expect(plist.UIBackgroundModes).toEqual(expect.arrayContaining(['remote-notification', 'processing']));
    expect(plist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
    expect(android['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
    });
  });

  it('have the scene manifest that current iOS needs, and the fonts', () => {
    expect(plist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
    expect(plist.UIAppFonts).toEqual(expect.arrayContaining(['Inter_500Medium.ttf', 'Ionicons.ttf']));
  });

  it("use native modules of Expo's own SDK", () => {
    const read = (path) => JSON.parse(readFileSync(join(rootDir, 'node_modules', path), 'utf8'));
    const expected = read('expo/bundledNativeModules.json');
    const minor = (version) => /\d+\.\d+/.exec(version)[0];
    const strays = Object.keys(manifest.dependencies)
      .filter((name) => expected[name] && !expected[name].startsWith('^'))
      .filter((name) => minor(read(`${name}/package.json`).version) !== minor(expected[name]));
    expect(strays).toEqual([]);
  });
});

describe('the bundles for both phones', () => {
  const folder = mkdtempSync(join(tmpdir(), 'crew-travel-export-'));
  // The Hermes compiler ships for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

  beforeAll(
    () => expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...bytecode]),
    900_000,
  );
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  it.each(['ios', 'android'])("%s holds the app, and none of the browser's stand-ins", (platform) => {
    const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
    expect(bundle.includes('No trips assigned yet.')).toBe(true);
    expect(['GlobalWorkerOptions', 'keyval-store'].filter((mark) => bundle.includes(mark))).toEqual([]);
  });
});

import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.CREW_SERVER_URL;
const linkDomain = process.env.CREW_LINK_DOMAIN;
const appId = process.env.CREW_APP_ID || 'app.crewtravel';
const googleServicesFile = process.env.CREW_GOOGLE_SERVICES_FILE;
const apnsMode = process.env.CREW_APNS_MODE || 'production';

if (serverUrl && !/^https:\/\/[^/]+\/?$/.test(serverUrl)) {
  throw new Error('CREW_SERVER_URL must be an https origin, such as https://travel.example.com');
}
if (linkDomain && !/^[a-z0-9.-]+$/i.test(linkDomain)) {
  throw new Error('CREW_LINK_DOMAIN must be a bare domain, such as travel.example.com');
}
if (apnsMode !== 'production' && apnsMode !== 'development') {
  throw new Error('CREW_APNS_MODE must be production or development');
}

const INK = '#1C1C1A';

/** A package's file, relative to this folder, wherever npm has hoisted the package. */
function installed(file: string): string {
  const found = ['node_modules', '../node_modules']
    .map((folder) => `${folder}/${file}`)
    .find((candidate) => existsSync(path.join(__dirname, candidate)));
  if (!found) throw new Error(`${file} is missing: run npm install`);
  return found;
}

const fontFiles = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  '@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
  '@expo-google-fonts/instrument-serif/400Regular_Italic/InstrumentSerif_400Regular_Italic.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
].map(installed);

const config: ExpoConfig = {
  name: 'Crew Travel',
  slug: 'crew-travel',
  version: '0.3.0',
  scheme: 'crewtravel',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  extra: { serverUrl: serverUrl?.replace(/\/$/, ''), linkDomain },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkDomain ? [`applinks:${linkDomain}`] : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkDomain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/invite/', '/reset/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkDomain,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-font', { fonts: fontFiles }],
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: {
          usesCleartextTraffic: false,
          // Notifee ships its Android library inside its package, where Gradle does not look.
          extraMavenRepos: [path.join(__dirname, installed('@notifee/react-native/android/libs'))],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F8F8F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121211' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Crew Travel uses the camera to photograph your receipts and papers.',
        photosPermission: 'Crew Travel lets you pick a photo of a receipt or a paper to submit.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: INK,
        mode: apnsMode,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
  ],
};

export default config;

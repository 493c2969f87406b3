import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
  type Mod,
  type ModPlatform,
} from 'expo/config-plugins';

type IntentFilter = NonNullable<
  NonNullable<ExpoConfig['android']>['intentFilters']
>[number];
type Environment = Record<string, string | undefined>;

// App Links and universal links need HTTPS on the default port.
const API_URL_PATTERN = /^https:\/\/([a-z\d.-]+)\/?$/;

const REQUIRED_SETTINGS = {
  android: [
    'EAS_PROJECT_ID',
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    'GOOGLE_SERVICES_FILE',
  ],
  ios: ['EAS_PROJECT_ID', 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'],
};

const applicationId = process.env.APPLICATION_ID || 'com.pamposh.app';
const buildNumber = process.env.BUILD_NUMBER || undefined;
const linkHost = process.env.EXPO_PUBLIC_API_URL?.match(API_URL_PATTERN)?.[1];
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const brandColor = '#065f46';

export function assertBuildSettings(
  platform: ModPlatform,
  environment: Environment,
): void {
  const issues = REQUIRED_SETTINGS[platform]
    .filter((name) => !environment[name])
    .map((name) => `${name}: not set`);
  if (!API_URL_PATTERN.test(environment.EXPO_PUBLIC_API_URL ?? '')) {
    issues.push(
      'EXPO_PUBLIC_API_URL: expected https://<host> in lower case, without a port or path',
    );
  }
  // EAS Build assigns the number itself, as eas.json asks.
  if (
    !environment.EAS_BUILD &&
    !/^[1-9]\d*$/.test(environment.BUILD_NUMBER ?? '')
  ) {
    issues.push('BUILD_NUMBER: expected a positive integer');
  }
  if (issues.length === 0) return;
  throw new Error(
    [`Invalid settings for the ${platform} build:`, ...issues].join('\n  '),
  );
}

/**
 * A dangerous mod runs in prebuild alone. The check cannot run when this file loads,
 * because EAS CLI and the dev entries read the config without the settings.
 */
const withSettingsCheck: ConfigPlugin = (config) => {
  const checkSettings: Mod<unknown> = (modConfig) => {
    assertBuildSettings(modConfig.modRequest.platform, process.env);
    return modConfig;
  };
  config = withDangerousMod(config, ['android', checkSettings]);
  return withDangerousMod(config, ['ios', checkSettings]);
};

/** The text is English, so a phone set to Urdu must not mirror the layout. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });

/** Claims a shared package and Google's redirect; other pages stay in the browser. */
function buildAppLinkFilter(host: string): IntentFilter {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [
      { scheme: 'https', host, pathPattern: '/trips/..*' },
      { scheme: 'https', host, path: '/auth/google/callback' },
    ],
  };
}

const config: ExpoConfig = {
  name: 'Pamposh',
  slug: 'pamposh',
  scheme: ['pamposh', applicationId],
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    // The server's apple-app-site-association lists the paths.
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber ? Number(buildNumber) : undefined,
    intentFilters: linkHost ? [buildAppLinkFilter(linkHost)] : [],
    // The session token is in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    // Expo's template and libraries ask for these; the system photo picker needs none.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: brandColor,
    },
  },
  plugins: [
    // A build with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-apple-authentication',
    // Lists the app in the system's per-app language setting.
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    'expo-web-browser',
    'expo-video',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Staff choose photos and videos for packages and reels.',
        // The library links the camera API, so App Store Connect requires this text.
        cameraPermission:
          'Pamposh uses the camera only if staff take a photo or video for a package or reel.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: brandColor,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: brandColor,
        dark: { backgroundColor: '#0a3a2d' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: {
    hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
    eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
  },
};

export default withLeftToRightLayout(withSettingsCheck(config));

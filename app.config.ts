import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const applicationId = process.env.APPLICATION_ID || 'com.pamposh.app';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const brandColor = '#065f46';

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
    // The session token is in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    // Expo's template and libraries ask for these; the system photo picker needs none.
    blockedPermissions: [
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
    'expo-apple-authentication',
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
        cameraPermission: false,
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

// The text is English, so a phone set to Urdu must not mirror the layout.
export default withAndroidManifest(config, (manifestConfig) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    manifestConfig.modResults,
  );
  application.$['android:supportsRtl'] = 'false';
  return manifestConfig;
});

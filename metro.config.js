const { getDefaultConfig } = require('expo/metro-config');

// Metro inlines the value, and a bundle without it would crash at launch.
if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(
    'EXPO_PUBLIC_API_URL is not set: see docs/store-builds.md, or use "npm run dev".',
  );
}

module.exports = getDefaultConfig(__dirname);

module.exports = {
  ...require('../devAppConfig'),
  platforms: ['ios', 'android'],
  // Expo Go has a Google Maps key of its own.
  extra: { hasAndroidMapsKey: true },
};

module.exports = {
  ...require('../devAppConfig'),
  platforms: ['ios', 'android'],
  // Google Maps loads no tiles with Expo Go's own key, so Android shows the list.
  extra: { hasAndroidMapsKey: false },
};

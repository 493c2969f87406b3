const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.join(module.path, '..'), {
  skipPlugins: true,
});

// The rest of the app's config matters only to a native build.
const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  appConfig;
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
};

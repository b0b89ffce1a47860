const productionConfig = require('../app.config');

// Native binaries are built from the repository root, so this project needs no config plugins.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// This project only serves JavaScript. A development build takes its native configuration from the root project.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};

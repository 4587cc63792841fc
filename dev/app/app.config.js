const { name, slug, version, scheme, userInterfaceStyle } = require('../../app.json').expo;

// This project only serves JavaScript. The development build comes from the root app.json.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

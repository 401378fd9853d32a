const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Expo Go and the browser preview use no native configuration, icon or splash screen.
module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle };

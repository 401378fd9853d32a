const releaseConfig = require('../app.json').expo;

// Asset and plugin paths resolve against this directory.
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  android: { ...config.android, package: `${config.android.package}.dev` },
  ios: {
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    // The development API speaks HTTP.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
};

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro inlines the address but does not key its cache by it, so a build could keep an old one.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;

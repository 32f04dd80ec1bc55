const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Chapters ship as files beside the code, and are read when opened.
config.resolver.assetExts.push('md');

// The address is compiled in, and Metro's cache would otherwise keep the last build's.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;

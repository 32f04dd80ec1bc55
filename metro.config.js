const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Chapters ship as files beside the code, and are read when opened.
config.resolver.assetExts.push('md');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(__dirname);

// The app itself is outside this project, in the repository's root.
config.watchFolders = [dirname(__dirname)];

module.exports = config;

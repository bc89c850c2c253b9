// Expo's server calls this function, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { hidePlatformParameterFromExpo } = require('./hide-platform-parameter');

hidePlatformParameterFromExpo();

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.join(__dirname, '..')];

module.exports = config;

const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme } = getConfig(path.join(__dirname, '..')).exp;

module.exports = { name, slug, scheme, platforms: ['android', 'ios', 'web'] };

const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
const serverDirectoryPattern = (path.join(__dirname, 'server') + path.sep).replace(/[^\w]/g, '\\$&');

config.resolver.blockList = [...config.resolver.blockList, new RegExp(`^${serverDirectoryPattern}`)];

module.exports = config;

const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The server is a separate package with its own node_modules.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/[^\w]/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

module.exports = config;

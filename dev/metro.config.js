const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Tells dev/devServices.ts the port on which `npm run dev:server` listens.
process.env.EXPO_PUBLIC_API_PORT ??= process.env.PORT ?? '8000';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

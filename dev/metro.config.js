const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { getDefaultConfig } = require('expo/metro-config');

const serverEnvPath = path.resolve(__dirname, '../server/.env');
const serverEnv = fs.existsSync(serverEnvPath)
  ? parseEnv(fs.readFileSync(serverEnvPath, 'utf8'))
  : {};

// Tells dev/devServices.ts the port on which `npm run dev:server` listens.
process.env.EXPO_PUBLIC_API_PORT ??= process.env.PORT ?? serverEnv.PORT ?? '8000';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Metro watches only the workspaces by default, and would miss edits to the app itself.
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));
// expo-sqlite loads SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite for the browser, and the sorter's weights.
config.resolver.assetExts.push('wasm', 'bin');

// SQLite's module build starts workers in a way that Metro cannot follow. Its plain script does
// not, but the package leaves that out of its exports.
const SQLITE_SCRIPT = '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';
const sqliteScript = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm').replace(/wasm$/, 'js');
config.resolver.resolveRequest = (context, name, platform) =>
  name === SQLITE_SCRIPT
    ? { type: 'sourceFile', filePath: sqliteScript }
    : context.resolveRequest(context, name, platform);

module.exports = config;

const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');
const { version } = require('./package.json');

/**
 * Writes the module from which index.js reads the build's settings. Metro caches each
 * transform by file content, so values that Babel inlined would go stale.
 */
function writeBuildSettings() {
  const outputDirectory = path.join(__dirname, 'build');
  const settings = {
    version,
    builtAt: Date.now(),
    mosqueApiUrl: process.env.MOSQUE_API_URL || null,
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'buildSettings.json'),
    JSON.stringify(settings),
  );
}

writeBuildSettings();

module.exports = getDefaultConfig(__dirname);

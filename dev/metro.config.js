const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MAP_WORKER_FILE = 'maplibre-gl-worker.mjs';

// MapLibre loads its worker by URL, so the file is served from public/ and not bundled.
mkdirSync(path.join(__dirname, 'public'), { recursive: true });
copyFileSync(
  path.join(ROOT_DIRECTORY, 'node_modules/maplibre-gl/dist', MAP_WORKER_FILE),
  path.join(__dirname, 'public', MAP_WORKER_FILE),
);

const config = getDefaultConfig(__dirname);
// Metro serves stale code for a directory outside the project root that it does not watch.
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((directory) =>
  path.join(ROOT_DIRECTORY, directory),
);

module.exports = config;

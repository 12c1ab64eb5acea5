const { cpSync } = require("node:fs");
const { getDefaultConfig } = require("expo/metro-config");

// Metro cannot bundle the browser map's worker, so it is served as a static file. Git ignores the copy.
const MAP_WORKER = "dist/maplibre-gl-worker.mjs";
cpSync(require.resolve(`maplibre-gl/${MAP_WORKER}`), `${__dirname}/public/${MAP_WORKER}`);

const config = getDefaultConfig(__dirname);
// The bundled map, and SQLite's build for browsers.
config.resolver.assetExts.push("pmtiles", "pbf", "wasm");

module.exports = config;

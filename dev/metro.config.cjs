const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The bundled map, and SQLite's build for browsers.
config.resolver.assetExts.push("pmtiles", "pbf", "wasm");

module.exports = config;

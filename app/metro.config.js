const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The bundled map: its tiles and its glyphs.
config.resolver.assetExts.push("pmtiles", "pbf");

module.exports = config;

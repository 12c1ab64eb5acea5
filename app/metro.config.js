const { getDefaultConfig } = require("expo/metro-config");

// The address is compiled into the bundle, and a release allows no cleartext.
const isRelease = process.env.NODE_ENV === "production";
if (isRelease && URL.parse(process.env.EXPO_PUBLIC_API_URL ?? "")?.protocol !== "https:") {
  throw new Error("A release build needs EXPO_PUBLIC_API_URL: set it to the https address of the city's server.");
}

const config = getDefaultConfig(__dirname);
// The bundled map: its tiles and its glyphs.
config.resolver.assetExts.push("pmtiles", "pbf");

module.exports = config;

const SOURCE_FILES = "\\.[jt]sx?$";

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_FILES];
  const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    transform: {
      // Tests run components as they ship: through the React Compiler.
      [SOURCE_FILES]: [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } }],
      "\\.(pmtiles|pbf)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
      untransformed.replace("|expo|", "|expo|jotai|fast-check|pure-rand|@likashefqet|@maplibre|@kingstinct|"),
      ...otherUntransformed,
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/../fast-check.setup.js", "<rootDir>/jest.setup.js"],
    clearMocks: true,
    restoreMocks: true,
  };
}

module.exports = { projects: [projectFor("ios"), projectFor("android")], randomize: true, testTimeout: 120_000 };

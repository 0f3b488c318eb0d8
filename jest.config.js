// The phone paths: the real adapters, with stand-ins only for native code.
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.phone.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/test/phone/setup.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom)",
      ...preset.transformIgnorePatterns.slice(1)
    ]
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };

const ES_MODULE_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nanoid|react-error-boundary";

/** jest-expo skips React Compiler, and tests would then pass on code that goes stale in the app. */
function project(displayName, platform, folder) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return {
    displayName,
    testMatch: [`<rootDir>/tests/${folder}/**/*.test.ts?(x)`],
    transform: {
      "^(?!.*node_modules).*[\\\\/]src[\\\\/].*\\.tsx?$": ["babel-jest", { caller }],
      ...preset.transform,
    },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES})`],
  };
}

function screens(platform) {
  return {
    ...project(platform, platform, "screens"),
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^(react-native-(?:gesture-handler|draggable-flatlist))$": "<rootDir>/node_modules/$1/src",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/nativeModules.ts"],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [project("logic", "ios", "logic"), screens("ios"), screens("android")],
};

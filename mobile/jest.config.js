const SETUP_DIRECTORY = "<rootDir>/__tests__/support/setup";

const aliases = { "^@/(.*)$": "<rootDir>/$1", "^@dev/(.*)$": "<rootDir>/../dev/$1" };

/** Name prefixes of the packages that ship Flow, JSX or only ES modules. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "@nodable",
  "uuid",
];
const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
  "/node_modules/@react-native/babel-preset/",
];

/** `*.test.ts` files import no React Native module, so they run without its costly preset. */
const nodeProject = {
  displayName: "node",
  testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
  moduleNameMapper: aliases,
  transformIgnorePatterns,
  setupFilesAfterEnv: [`${SETUP_DIRECTORY}/common.ts`],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/__tests__/**/*.test.tsx"],
    testEnvironment: `${SETUP_DIRECTORY}/environment.js`,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      ...aliases,
      // The CommonJS builds of these libraries lose their worklets.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index",
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index",
    },
    transform: { "\\.pmtiles$": "jest-expo/src/preset/assetFileTransformer.js" },
    transformIgnorePatterns,
    setupFilesAfterEnv: [`${SETUP_DIRECTORY}/common.ts`, `${SETUP_DIRECTORY}/native.ts`],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
  // The first test of a file also pays for transforming the modules that load lazily.
  testTimeout: 300_000,
};

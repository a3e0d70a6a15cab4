const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const DEV_IMPORTS = {
  regex: "^@dev/|^(\\.\\./)+dev/",
  message: "Production code does not import dev/; the dev entry passes its services in.",
};

const REACT_IMPORTS = {
  regex: "^(react|react-native)$",
  allowTypeImports: true,
  message: "lib/ and state/ run without React.",
};

/** Forbids the given directories of mobile/ to import the layers above them. */
function restrictLayers(directories, forbiddenLayers, ...otherPatterns) {
  const layerImports = {
    regex: `^@/(${forbiddenLayers.join("|")})/`,
    message: "Imports point one way: screens, then components, hooks and state, then lib.",
  };
  return {
    files: directories.map((directory) => `mobile/${directory}/**`),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEV_IMPORTS, layerImports, ...otherPatterns] },
      ],
    },
  };
}

const REACT_LAYERS = ["adapters", "navigation", "screens", "components", "hooks", "contexts"];

module.exports = defineConfig([
  globalIgnores(["**/*.gen.ts", "**/dist", "**/.expo", "**/.cache", "server", "playwright-report"]),
  expoConfig,
  {
    rules: {
      // These rules parse every imported module, and tsc reports the same faults.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-duplicates": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**", "**/*.{test,spec}.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["mobile/**"],
    ignores: ["mobile/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
  },
  {
    // Node runs these files, so Metro does not inline their environment variables.
    files: ["e2e/**", "scripts/**"],
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  restrictLayers(["screens", "navigation"], ["adapters"]),
  restrictLayers(["components", "hooks", "contexts"], ["adapters", "screens"]),
  restrictLayers(["state"], REACT_LAYERS, REACT_IMPORTS),
  restrictLayers(["lib"], [...REACT_LAYERS, "state"], REACT_IMPORTS),
]);

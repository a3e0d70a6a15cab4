const { projects } = require("./jest.config");

/** Runs the tests that read real outside data from `TEST_DATA_DIR`. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  testMatch: ["<rootDir>/__tests__/**/*.external.ts"],
};

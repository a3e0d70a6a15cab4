const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** jest-expo replaces `fetch` with a stub; the tests reach the stub server through Node's. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
};

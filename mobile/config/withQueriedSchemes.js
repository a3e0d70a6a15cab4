const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

/** Declares the URL schemes that `canOpenURL` may ask about. */
module.exports = function withQueriedSchemes(config, schemes) {
  const configWithIos = withInfoPlist(config, (iosConfig) => {
    iosConfig.modResults.LSApplicationQueriesSchemes = schemes;
    return iosConfig;
  });
  return withAndroidManifest(configWithIos, (androidConfig) => {
    const intents = ["https", ...schemes].map((scheme) => ({
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      data: [{ $: { "android:scheme": scheme } }],
    }));
    androidConfig.modResults.manifest.queries = [{ intent: intents }];
    return androidConfig;
  });
};

import type { ExpoConfig } from "expo/config";

import permissionTexts from "./config/permissionTexts.json";
import packageJson from "./package.json";

const APPLICATION_ID = "app.vanfolk";
const BACKGROUND_COLOR = "#14181F";
const MAP_APP_SCHEMES = ["maps", "comgooglemaps", "google.navigation", "waze"];

const plugins: ExpoConfig["plugins"] = [
  "expo-apple-authentication",
  "@maplibre/maplibre-react-native",
  ["./config/withQueriedSchemes", MAP_APP_SCHEMES],
  ["expo-image-picker", { microphonePermission: false }],
  ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
  [
    "expo-location",
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/images/splash-icon.png",
      imageWidth: 200,
      backgroundColor: BACKGROUND_COLOR,
    },
  ],
];

// Google returns to the iOS app through the reversed client id.
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split(".").reverse().join(".");
if (iosUrlScheme) plugins.push(["@react-native-google-signin/google-signin", { iosUrlScheme }]);

export default {
  name: "Vanfolk",
  slug: "vanfolk",
  scheme: "vanfolk",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionTexts.en },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: "#7443DC",
    },
    // The camera still needs WRITE_EXTERNAL_STORAGE on Android 9 and earlier.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins,
} satisfies ExpoConfig;

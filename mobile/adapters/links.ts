import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import type { LinkService } from "@/lib/services";

export const links: LinkService = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  // iOS rejects for a scheme that is missing from LSApplicationQueriesSchemes.
  canOpenUrl: (url) => Linking.canOpenURL(url).catch(() => false),
  openWebPage: async (url) => void (await openBrowserAsync(url)),
  openSettings: () => Linking.openSettings(),
  consumeInitialUrl: () => {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },
  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      // The library also records this link as the initial URL, which crash recovery would reopen.
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};

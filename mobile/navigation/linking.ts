import type { LinkingOptions } from "@react-navigation/native";

import type { LinkService } from "@/lib/services";
import type { SessionStore } from "@/state/session";

import { areaRoutes } from "./routes";
import type { StackParams } from "./types";

const URL_PREFIX = "vanfolk://";
const SIGN_IN_PATH = "sign-in";

export function createLinkingOptions(
  links: LinkService,
  session: SessionStore,
): LinkingOptions<StackParams> {
  const areaPaths = Object.entries(areaRoutes).flatMap(([name, { path }]) =>
    path ? [[name, path]] : [],
  );

  return {
    prefixes: [URL_PREFIX],
    config: {
      // Back from a deep-linked screen leads to the tabs.
      initialRouteName: "Tabs",
      screens: {
        Tabs: {
          screens: {
            Builds: "builds",
            Events: "events",
            Map: "map",
            Market: "market",
            Profile: "profile",
          },
        },
        SignInCode: SIGN_IN_PATH,
        ...Object.fromEntries(areaPaths),
      },
    },
    filter: (url) => !(url.startsWith(URL_PREFIX + SIGN_IN_PATH) && session.state$.token.peek()),
    getInitialURL: links.consumeInitialUrl,
    subscribe: links.subscribe,
  };
}

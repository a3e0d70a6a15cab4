import { registerRootComponent } from "expo";

import { appState, copyText, createId, getDeviceLocales } from "@/adapters/device";
import { createApp } from "@/App";

import { lockClippedViews } from "./browser/clippedViews";
import { createFileServices } from "./browser/files";
import { emulateFontScale } from "./browser/fontScale";
import { createIdentityService } from "./browser/identity";
import { location } from "./browser/location";
import { network, openSocket } from "./browser/network";
import { links, sharing } from "./browser/sharing";
import { openStorage, tokenStore } from "./browser/storage";
import { BrowserMapView } from "./map/BrowserMapView";
import { TestLogins } from "./TestLogins";

const MAX_PHONE_WIDTH_PX = 520;

async function startApp(apiUrl: string): Promise<void> {
  emulateFontScale();
  lockClippedViews();
  registerRootComponent(
    createApp({
      ...(await createFileServices()),
      apiUrl,
      fetch: (input, init) => fetch(input, init),
      openSocket,
      openStorage,
      tokenStore,
      createId,
      network,
      appState,
      location,
      sharing,
      links,
      copyText,
      playHaptic: () => {},
      getDeviceLocales,
      setColorScheme: () => {},
      identity: createIdentityService(apiUrl),
      MapView: BrowserMapView,
      ExtraSignInOptions: TestLogins,
    }),
  );
}

/** Inside a frame, the app measures a phone-sized window. */
function showPhoneFrame(): void {
  const frame = document.createElement("iframe");
  frame.className = "phone-frame";
  frame.title = "Vanfolk";
  frame.src = window.location.href;
  document.getElementById("root")?.append(frame);
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) showPhoneFrame();
else void startApp(process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:8080");

import { registerRootComponent } from "expo";

import { appState, copyText, createId, getDeviceLocales, setColorScheme } from "@/adapters/device";
import { files } from "@/adapters/files";
import { playHaptic } from "@/adapters/haptics";
import { createIdentityService } from "@/adapters/identity";
import { links } from "@/adapters/links";
import { location } from "@/adapters/location";
import { MapLibreMapView } from "@/adapters/map/MapLibreMapView";
import { createNetworkService, openSocket } from "@/adapters/network";
import { photos } from "@/adapters/photos";
import { sharing } from "@/adapters/sharing";
import { openStorage, tokenStore } from "@/adapters/storage";
import { createApp } from "@/App";

if (!process.env.EXPO_PUBLIC_API_URL) throw new Error("EXPO_PUBLIC_API_URL is not set");
const apiUrl = process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, "");

registerRootComponent(
  createApp({
    apiUrl,
    fetch,
    openSocket,
    openStorage,
    tokenStore,
    createId,
    network: createNetworkService(apiUrl),
    appState,
    location,
    photos,
    files,
    sharing,
    links,
    copyText,
    playHaptic,
    getDeviceLocales,
    setColorScheme,
    identity: createIdentityService({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    MapView: MapLibreMapView,
  }),
);

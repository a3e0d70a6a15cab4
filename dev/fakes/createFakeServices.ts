import { randomUUID } from "node:crypto";

import NodeWebSocket from "ws";

import type {
  AppServices,
  HapticKind,
  LinkService,
  PhotoPickResult,
  PhotoService,
  PickedDocument,
  SharedFile,
  SharedLink,
  SharingService,
  TokenStore,
} from "@/lib/services";
import { bindSocket } from "@/lib/socket";

import { FakeEventSource } from "./FakeEventSource";
import { FakeFiles } from "./FakeFiles";
import { FakeLocation } from "./FakeLocation";
import { FakeStorage } from "./FakeStorage";

/** An in-memory device. A test sets its inputs and reads what the app did from its fields. */
export interface FakeServices extends AppServices {
  network: FakeEventSource<boolean>;
  appState: FakeEventSource<boolean>;
  location: FakeLocation;
  files: FakeFiles;
  photos: PhotoService & { pickResult: PhotoPickResult };
  sharing: SharingService & {
    sharedFiles: SharedFile[];
    sharedLinks: SharedLink[];
    pickedDocument: PickedDocument | null;
  };
  links: LinkService & {
    openedUrls: string[];
    settingsOpenCount: number;
    /** The URL schemes that `canOpenUrl` accepts. */
    installedSchemes: string[];
    initialUrl: string | null;
    /** Delivers a deep link to the running app. */
    emit: (url: string) => void;
  };
  copiedTexts: string[];
  playedHaptics: HapticKind[];
}

export function createFakeServices(apiUrl: string): FakeServices {
  const storageById = new Map<string, FakeStorage>();
  const files = new FakeFiles();
  const copiedTexts: string[] = [];
  const playedHaptics: HapticKind[] = [];

  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    openSocket: (url, token, listener) => {
      const webSocket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
      return bindSocket(webSocket as unknown as WebSocket, listener);
    },
    openStorage: (id) => {
      const storage = storageById.get(id) ?? new FakeStorage();
      storageById.set(id, storage);
      return storage;
    },
    tokenStore: createFakeTokenStore(),
    createId: () => randomUUID(),
    network: new FakeEventSource(true),
    appState: new FakeEventSource(),
    location: new FakeLocation(),
    photos: createFakePhotos(files),
    files,
    sharing: createFakeSharing(),
    links: createFakeLinks(),
    copiedTexts,
    copyText: async (text) => void copiedTexts.push(text),
    playedHaptics,
    playHaptic: (kind) => void playedHaptics.push(kind),
    getDeviceLocales: () => ["en-GB"],
    setColorScheme: () => {},
    identity: {},
    // `renderApp` passes FakeMapView, which cannot load in tests without React Native.
    MapView: () => null,
  };
}

function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: () => storedToken,
    setToken: (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakePhotos(files: FakeFiles): FakeServices["photos"] {
  const photos: FakeServices["photos"] = {
    pickResult: { status: "picked", photos: [{ uri: "file:///library/photo.jpg" }] },
    pickPhotos: async () => photos.pickResult,
    // The file's content is the source URI, so a test can tell uploads apart.
    compressPhoto: (photo, path) => files.writeText(path, photo.uri),
    writePhoto: (path, bytes) => files.writeText(path, Buffer.from(bytes).toString("latin1")),
    getPhotoUri: (path) => `file:///documents/${path}`,
    createUploadForm: async (path) => {
      const content = await files.readText(path);
      if (content === null) throw new Error(`No file at path "${path}"`);
      const form = new FormData();
      form.append("file", new Blob([content], { type: "image/jpeg" }), "photo.jpg");
      return form;
    },
  };
  return photos;
}

function createFakeSharing(): FakeServices["sharing"] {
  const sharing: FakeServices["sharing"] = {
    sharedFiles: [],
    sharedLinks: [],
    pickedDocument: null,
    shareFile: async (file) => void sharing.sharedFiles.push(file),
    removeSharedFiles: () => void sharing.sharedFiles.splice(0),
    shareLink: async (link) => void sharing.sharedLinks.push(link),
    pickDocument: async () => sharing.pickedDocument,
  };
  return sharing;
}

function createFakeLinks(): FakeServices["links"] {
  const { subscribe, emit } = new FakeEventSource<string>();
  const links: FakeServices["links"] = {
    openedUrls: [],
    settingsOpenCount: 0,
    installedSchemes: ["https"],
    initialUrl: null,
    openUrl: async (url) => void links.openedUrls.push(url),
    canOpenUrl: async (url) => links.installedSchemes.includes(url.split(":")[0]),
    openWebPage: async (url) => void links.openedUrls.push(url),
    openSettings: async () => void links.settingsOpenCount++,
    consumeInitialUrl: () => {
      const url = links.initialUrl;
      links.initialUrl = null;
      return url;
    },
    subscribe,
    emit,
  };
  return links;
}

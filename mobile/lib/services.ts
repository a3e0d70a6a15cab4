import type { ComponentType } from "react";

import type { Schemas } from "@/lib/api/types";
import type { MapViewProps } from "@/lib/geo/mapView";
import type { KeyValueStorage } from "@/lib/storage";

/** Everything that the app needs from the device. An entry point passes it to `createApp`. */
export interface AppServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  fetch: Fetch;
  openSocket: OpenSocket;
  /** Opens the storage instance with this `id`. Instances share no keys and no file. */
  openStorage: (id: string) => KeyValueStorage;
  tokenStore: TokenStore;
  /** Returns a random UUID. */
  createId: () => string;
  network: NetworkService;
  appState: AppStateService;
  location: LocationService;
  photos: PhotoService;
  files: FileService;
  sharing: SharingService;
  links: LinkService;
  copyText: (text: string) => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
  /** Returns the device's BCP 47 language tags, the preferred one first. */
  getDeviceLocales: () => string[];
  /** Sets the colour scheme of the system's bars, pickers and share sheet. */
  setColorScheme: (scheme: "dark" | "light" | "system") => void;
  identity: IdentityService;
  MapView: ComponentType<MapViewProps>;
  /** Rendered below the sign-in choices. */
  ExtraSignInOptions?: ComponentType;
}

export type Unsubscribe = () => void;

export type Fetch = (input: Request | string, init?: RequestInit) => Promise<Response>;

export type HapticKind = "selection" | "impact" | "success";

/** Opens a WebSocket whose handshake carries `token` as a bearer header. */
export type OpenSocket = (url: string, token: string, listener: SocketListener) => Socket;

export interface SocketListener {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, also after a failed handshake and after `Socket.close`. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

/** Keeps the session token in the keychain or keystore. */
export interface TokenStore {
  getToken: () => string | null;
  setToken: (token: string) => void;
  deleteToken: () => Promise<void>;
}

export interface NetworkService {
  /** Reports the current link state and each change. A link does not imply a reachable API. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface AppStateService {
  /** Reports each move between the foreground and the background. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export type LocationPermission = "undetermined" | "granted" | "denied";

export type PositionResult =
  | { status: "located"; position: { lat: number; lon: number } }
  | { status: "denied" | "services_off" | "no_fix" };

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<LocationPermission>;
  /** Never prompts and never rejects. */
  getPosition: () => Promise<PositionResult>;
}

export type PhotoSource = "library" | "camera";

export interface PickedPhoto {
  /** A temporary address that an image component can show. */
  uri: string;
}

export type PhotoPickResult =
  { status: "picked"; photos: PickedPhoto[] } | { status: "cancelled" | "denied" };

/** A `path` is one of `FileService`, which also removes the file. */
export interface PhotoService {
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoPickResult>;
  /** Writes `photo` to `path` as an upright JPEG of at most 2048 px and 5 MB. */
  compressPhoto: (photo: PickedPhoto, path: string) => Promise<void>;
  /** Writes the downloaded JPEG `bytes` to `path`. */
  writePhoto: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Persist the path, never this address: iOS moves the document directory on an app update. */
  getPhotoUri: (path: string) => string;
  /** Returns the body of `POST /media`. */
  createUploadForm: (path: string) => Promise<FormData>;
}

/** A `path` is relative to the app's document directory and uses `/` as its separator. */
export interface FileService {
  /** Resolves to `null` if the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  /** Creates missing parent directories. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is not an error. */
  removePath: (path: string) => Promise<void>;
}

export interface SharedFile {
  /** A file name without a path separator. */
  name: string;
  mimeType: string;
  text: string;
}

export interface SharedLink {
  title: string;
  url: string;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface SharingService {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Removes the copies that `shareFile` left on the device. */
  removeSharedFiles: () => void;
  shareLink: (link: SharedLink) => Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface LinkService {
  /** Passes `url` to the app that handles it. Rejects if there is none. */
  openUrl: (url: string) => Promise<void>;
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Opens an http or https `url` in the in-app browser. */
  openWebPage: (url: string) => Promise<void>;
  /** Opens this app's page of the system settings. */
  openSettings: () => Promise<void>;
  /** Returns the deep link that started the app once, so that crash recovery does not reopen it. */
  consumeInitialUrl: () => string | null;
  /** Reports the deep links that arrive while the app runs. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

/** A method is absent where the device lacks the provider, and resolves to `null` on a cancel. */
export interface IdentityService {
  signInWithApple?: () => Promise<Schemas["AppleSignIn"] | null>;
  signInWithGoogle?: () => Promise<Schemas["GoogleSignIn"] | null>;
}

import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

const MEDIA_PATH = "/media/";

export function uploadMedia(api: ApiClient, form: FormData): Promise<Schemas["Media"]> {
  // The generated type of a binary part is a string; `bodySerializer` supplies the real body.
  return readData(api.POST("/media", { body: { file: "" }, bodySerializer: () => form }));
}

/** Omit `size` for the full-size photo. */
export async function downloadMedia(
  api: ApiClient,
  key: string,
  size?: Schemas["MediaSize"],
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const params = { path: { key }, query: { size } };
  return new Uint8Array(
    await readData(api.GET("/media/{key}", { params, signal, parseAs: "arrayBuffer" })),
  );
}

/** Omit `size` for the full-size photo. */
export function getMediaUrl(apiUrl: string, key: string, size?: Schemas["MediaSize"]): string {
  return `${apiUrl}${MEDIA_PATH}${key}${size ? `?size=${size}` : ""}`;
}

export function getMediaKey(avatarUrl: string): string {
  return avatarUrl.slice(MEDIA_PATH.length);
}

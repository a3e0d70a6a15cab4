import type { ApiClient } from "@/lib/api/client";
import { downloadMedia, getMediaUrl } from "@/lib/api/media";
import type { Schemas } from "@/lib/api/types";
import type { AppServices } from "@/lib/services";
import { readJson, writeJson, type KeyValueStorage } from "@/lib/storage";

import { createConcurrencyLimiter } from "./concurrencyLimiter";

const DIRECTORY = "photo-cache";
const SIZES_DESCENDING = [undefined, "card", "thumbnail"] as const;
const MAX_BYTE_COUNT = 100_000_000;
/** Eviction reads the whole index, so it makes room for many photos at once. */
const FILL_RATIO_AFTER_EVICTION = 0.9;
/** Android runs five requests per host, and API calls must not queue behind photos. */
export const MAX_CONCURRENT_DOWNLOADS = 3;

export interface RemotePhoto {
  key: string;
  /** Undefined for the full size. */
  size?: Schemas["MediaSize"];
}

interface IndexEntry {
  byteCount: number;
  usedAt: number;
}

/**
 * Keeps the most recently shown photos in the document directory. They must last for weeks offline,
 * whereas expo-image's disk cache expires after one week on iOS and the system can empty it.
 */
export class PhotoCache {
  /** Maps the path of each complete file to its `IndexEntry`. */
  private readonly index: KeyValueStorage;
  private readonly limitDownloads = createConcurrencyLimiter(MAX_CONCURRENT_DOWNLOADS);
  /** Starts above the limit, so that the first download reads the true value from the index. */
  private totalByteCount = Infinity;

  constructor(
    private readonly services: Pick<AppServices, "apiUrl" | "files" | "openStorage" | "photos">,
    private readonly maxByteCount = MAX_BYTE_COUNT,
  ) {
    this.index = services.openStorage("photo-cache-v1");
  }

  /** Returns the address of `photo` if it is cached, else that of another cached size. */
  findPhotoUri({ key, size }: RemotePhoto): string | undefined {
    const path = [getPhotoPath({ key, size }), ...listPhotoPaths(key)].find((candidate) =>
      this.readEntry(candidate),
    );
    return path && this.services.photos.getPhotoUri(path);
  }

  /** Downloads `photo` unless it is cached, marks it as used and resolves to its address. */
  async loadPhoto(api: ApiClient, photo: RemotePhoto, signal?: AbortSignal): Promise<string> {
    const { apiUrl, files, photos } = this.services;
    const path = getPhotoPath(photo);
    const entry = this.readEntry(path);
    if (entry) {
      this.writeEntry(path, entry.byteCount);
      return photos.getPhotoUri(path);
    }

    const bytes = await this.limitDownloads(() =>
      downloadMedia(api, photo.key, photo.size, signal),
    );
    try {
      await photos.writePhoto(path, bytes);
      this.writeEntry(path, bytes.length);
    } catch {
      // With a full disk, the image component loads the photo itself.
      await files.removePath(path);
      return getMediaUrl(apiUrl, photo.key, photo.size);
    }
    this.totalByteCount += bytes.length;
    if (this.totalByteCount > this.maxByteCount) await this.evictPhotos();
    return photos.getPhotoUri(path);
  }

  async removePhoto(key: string): Promise<void> {
    await Promise.all(listPhotoPaths(key).map((path) => this.removeFile(path)));
  }

  removeAllPhotos(): Promise<void> {
    this.index.clearAll();
    return this.services.files.removePath(DIRECTORY);
  }

  private async evictPhotos(): Promise<void> {
    const entries = this.index
      .getAllKeys()
      .map((path) => ({ path, byteCount: 0, usedAt: 0, ...this.readEntry(path) }))
      .sort((first, second) => first.usedAt - second.usedAt);
    this.totalByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);

    const evictedPaths: string[] = [];
    for (const { path, byteCount } of entries) {
      if (this.totalByteCount <= this.maxByteCount * FILL_RATIO_AFTER_EVICTION) break;
      this.totalByteCount -= byteCount;
      evictedPaths.push(path);
    }
    await Promise.all(evictedPaths.map((path) => this.removeFile(path)));
  }

  private removeFile(path: string): Promise<void> {
    this.index.remove(path);
    return this.services.files.removePath(path);
  }

  private readEntry(path: string): IndexEntry | undefined {
    return readJson<IndexEntry>(this.index, path, ({ byteCount }) => byteCount > 0);
  }

  private writeEntry(path: string, byteCount: number): void {
    writeJson(this.index, path, { byteCount, usedAt: Date.now() } satisfies IndexEntry);
  }
}

function listPhotoPaths(key: string): string[] {
  return SIZES_DESCENDING.map((size) => getPhotoPath({ key, size }));
}

function getPhotoPath({ key, size }: RemotePhoto): string {
  return `${DIRECTORY}/${key}-${size ?? "full"}.jpg`;
}

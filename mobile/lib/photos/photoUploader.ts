import { hasErrorCode } from "@/lib/api/errors";
import type { AppServices, PickedPhoto } from "@/lib/services";

import { createConcurrencyLimiter } from "./concurrencyLimiter";
import type { DraftPhoto } from "./draftPhoto";

/** A decoded 12-megapixel photo takes 48 MB. */
const MAX_CONCURRENT_COMPRESSIONS = 2;
const MAX_CONCURRENT_UPLOADS = 2;

export interface PhotoUploaderOptions {
  services: Pick<AppServices, "photos" | "files" | "createId">;
  /** The directory of the compressed files. */
  directory: string;
  uploadMedia: (form: FormData) => Promise<{ key: string }>;
  getPhotos: () => DraftPhoto[];
  setPhotos: (photos: DraftPhoto[]) => void;
}

/** Compresses and uploads the photos of one form, and records each stage in the form's value. */
export class PhotoUploader {
  private readonly limitCompression = createConcurrencyLimiter(MAX_CONCURRENT_COMPRESSIONS);
  private readonly limitUpload = createConcurrencyLimiter(MAX_CONCURRENT_UPLOADS);
  private readonly tasksById = new Map<string, Promise<void>>();
  private readonly errorsById = new Map<string, unknown>();

  constructor(private readonly options: PhotoUploaderOptions) {}

  addPhotos(pickedPhotos: PickedPhoto[]): void {
    const { services, getPhotos, setPhotos } = this.options;
    const photos = pickedPhotos.map(({ uri }) => ({ id: services.createId(), sourceUri: uri }));
    setPhotos([...getPhotos(), ...photos]);
    void this.uploadMissingPhotos();
  }

  movePhoto(id: string, index: number): void {
    const photo = this.findPhoto(id);
    if (!photo) return;
    const photos = this.options.getPhotos().filter((other) => other.id !== id);
    photos.splice(index, 0, photo);
    this.options.setPhotos(photos);
  }

  removePhoto(id: string): void {
    this.deleteFile(this.findPhoto(id)?.path);
    this.options.setPhotos(this.options.getPhotos().filter((photo) => photo.id !== id));
  }

  /** Returns why the photo failed, unless the app has restarted since. */
  getError(id: string): unknown {
    return this.errorsById.get(id);
  }

  /** Starts or retries every photo without a key. Never rejects: a failure marks its photo. */
  async uploadMissingPhotos(): Promise<void> {
    const ids = this.options.getPhotos().flatMap(({ id, key }) => (key ? [] : [id]));
    await Promise.all(ids.map((id) => this.tasksById.get(id) ?? this.startTask(id)));
  }

  /**
   * Calls `save` with the keys of all photos, and once more with new keys if the server has
   * expired them. Rejects with the error of a failed photo. Deletes the files after success.
   */
  async submitPhotos<Result>(save: (photoKeys: string[]) => Promise<Result>): Promise<Result> {
    const result = await save(await this.resolveKeys()).catch(async (error: unknown) => {
      if (!hasErrorCode(error, "photo_expired")) throw error;
      for (const { id, path } of this.options.getPhotos()) {
        if (path) this.updatePhoto(id, { key: undefined });
      }
      return save(await this.resolveKeys());
    });
    this.deleteFiles();
    return result;
  }

  deleteFiles(): void {
    for (const { path } of this.options.getPhotos()) this.deleteFile(path);
  }

  private async resolveKeys(): Promise<string[]> {
    await this.uploadMissingPhotos();
    const photos = this.options.getPhotos();
    const failedPhoto = photos.find((photo) => photo.hasFailed);
    if (failedPhoto) throw this.getError(failedPhoto.id);
    const keys = photos.flatMap(({ key }) => key ?? []);
    // A photo that was added during the wait has no key yet.
    return keys.length === photos.length ? keys : this.resolveKeys();
  }

  private startTask(id: string): Promise<void> {
    this.updatePhoto(id, { hasFailed: false });
    const task = this.limitCompression(() => this.compressPhoto(id))
      .then(() => this.limitUpload(() => this.uploadPhoto(id)))
      .catch((error: unknown) => {
        this.errorsById.set(id, error);
        this.updatePhoto(id, { hasFailed: true });
      })
      .finally(() => this.tasksById.delete(id));
    this.tasksById.set(id, task);
    return task;
  }

  private async compressPhoto(id: string): Promise<void> {
    const uri = this.findPhoto(id)?.sourceUri;
    if (!uri) return;
    const path = `${this.options.directory}/${id}.jpg`;
    await this.options.services.photos.compressPhoto({ uri }, path);
    if (this.findPhoto(id)) this.updatePhoto(id, { path, sourceUri: undefined });
    else this.deleteFile(path);
  }

  private async uploadPhoto(id: string): Promise<void> {
    const path = this.findPhoto(id)?.path;
    if (!path) return;
    const { services, uploadMedia } = this.options;
    const { key } = await uploadMedia(await services.photos.createUploadForm(path));
    this.updatePhoto(id, { key });
  }

  private findPhoto(id: string): DraftPhoto | undefined {
    return this.options.getPhotos().find((photo) => photo.id === id);
  }

  private updatePhoto(id: string, changes: Partial<DraftPhoto>): void {
    const { getPhotos, setPhotos } = this.options;
    setPhotos(getPhotos().map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)));
  }

  private deleteFile(path: string | undefined): void {
    if (path) void this.options.services.files.removePath(path);
  }
}

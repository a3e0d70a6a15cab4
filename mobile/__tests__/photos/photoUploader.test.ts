import { setImmediate } from "node:timers/promises";

import { createFakeServices } from "@dev/fakes/createFakeServices";

import { ApiError } from "@/lib/api/errors";
import { getPhotoStage, toDraftPhotos, type DraftPhoto } from "@/lib/photos/draftPhoto";
import { PhotoUploader } from "@/lib/photos/photoUploader";

const NETWORK_ERROR = new ApiError({
  status: 0,
  code: "network_error",
  detail: "Connection reset",
});
const EXPIRY_ERROR = new ApiError({ status: 422, code: "photo_expired", detail: "Unknown key" });

function createFixture(initialPhotos: DraftPhoto[] = []) {
  const services = createFakeServices("");
  const form = { photos: initialPhotos };
  let uploadCount = 0;
  const uploadMedia = jest.fn(async () => ({ key: `key${++uploadCount}` }));
  const uploader = new PhotoUploader({
    services,
    directory: "photos",
    uploadMedia,
    getPhotos: () => form.photos,
    setPhotos: (photos) => (form.photos = photos),
  });
  return { services, form, uploadMedia, uploader };
}

function createPickedPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => ({ uri: `file:///${index}.jpg` }));
}

test("twelve photos are compressed two at a time", async () => {
  const { services, uploader } = createFixture();
  const { compressPhoto } = services.photos;
  const runningCounts: number[] = [];
  let runningCount = 0;
  services.photos.compressPhoto = async (photo, path) => {
    runningCounts.push(++runningCount);
    await setImmediate();
    runningCount -= 1;
    await compressPhoto(photo, path);
  };

  uploader.addPhotos(createPickedPhotos(12));
  await uploader.uploadMissingPhotos();

  expect(runningCounts).toHaveLength(12);
  expect(Math.max(...runningCounts)).toBe(2);
});

test("a failed upload marks only its photo", async () => {
  const { form, uploadMedia, uploader } = createFixture();
  uploadMedia.mockRejectedValueOnce(NETWORK_ERROR);

  uploader.addPhotos(createPickedPhotos(2));
  await uploader.uploadMissingPhotos();

  expect(form.photos.map(getPhotoStage)).toEqual(["failed", "uploaded"]);
});

test("a submit waits for the uploads", async () => {
  const { uploader } = createFixture();
  uploader.addPhotos(createPickedPhotos(3));

  const photoKeys = await uploader.submitPhotos(async (keys) => keys);

  expect(photoKeys).toEqual(["key1", "key2", "key3"]);
});

test("a submit keeps the chosen order", async () => {
  const { form, uploader } = createFixture();
  uploader.addPhotos(createPickedPhotos(3));
  uploader.movePhoto(form.photos[2].id, 0);

  const photoKeys = await uploader.submitPhotos(async (keys) => keys);

  expect(photoKeys).toEqual(["key3", "key1", "key2"]);
});

test("a submit saves nothing while a photo fails", async () => {
  const { uploadMedia, uploader } = createFixture();
  const save = jest.fn();
  uploadMedia.mockRejectedValue(NETWORK_ERROR);
  uploader.addPhotos(createPickedPhotos(1));

  await expect(uploader.submitPhotos(save)).rejects.toBe(NETWORK_ERROR);
  expect(save).not.toHaveBeenCalled();
});

test("an expired key is replaced by a new upload", async () => {
  const { uploader } = createFixture();
  const save = jest.fn().mockRejectedValueOnce(EXPIRY_ERROR).mockResolvedValue(undefined);
  uploader.addPhotos(createPickedPhotos(1));

  await uploader.submitPhotos(save);

  expect(save).toHaveBeenLastCalledWith(["key2"]);
});

test("an attached photo keeps its key when another key expires", async () => {
  const { uploader } = createFixture(toDraftPhotos(["attached"]));
  const save = jest.fn().mockRejectedValueOnce(EXPIRY_ERROR).mockResolvedValue(undefined);
  uploader.addPhotos(createPickedPhotos(1));

  await uploader.submitPhotos(save);

  expect(save).toHaveBeenLastCalledWith(["attached", expect.any(String)]);
});

test("a failed save keeps the files", async () => {
  const { services, uploader } = createFixture();
  uploader.addPhotos(createPickedPhotos(2));

  await expect(uploader.submitPhotos(() => Promise.reject(NETWORK_ERROR))).rejects.toThrow();
  expect(services.files.textByPath.size).toBe(2);
});

test("a successful retry deletes the files", async () => {
  const { services, uploader } = createFixture();
  uploader.addPhotos(createPickedPhotos(2));
  await uploader.submitPhotos(() => Promise.reject(NETWORK_ERROR)).catch(() => {});

  await uploader.submitPhotos(async () => {});

  expect(services.files.textByPath.size).toBe(0);
});

test("a photo removed during its compression leaves no file", async () => {
  const { services, form, uploader } = createFixture();
  uploader.addPhotos(createPickedPhotos(1));

  uploader.removePhoto(form.photos[0].id);
  await setImmediate();

  expect(services.files.textByPath.size).toBe(0);
});

test("a photo removed during its compression is not uploaded", async () => {
  const { form, uploadMedia, uploader } = createFixture();
  uploader.addPhotos(createPickedPhotos(1));

  uploader.removePhoto(form.photos[0].id);
  await setImmediate();

  expect(uploadMedia).not.toHaveBeenCalled();
});

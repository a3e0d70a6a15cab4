import { files } from "@/adapters/files";
import { photos } from "@/adapters/photos";

import { entries, resetFileSystem } from "./fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./fakeFileSystem"));
jest.mock("@/adapters/photoPicker", () => ({}));
jest.mock("@/adapters/photoEncoder", () => ({
  encodePhoto: async () => "file:///cache/encoded.jpg",
}));

beforeEach(resetFileSystem);

test("a missing file reads as null", async () => {
  expect(await files.readText("regions/france.json")).toBeNull();
});

test("writeText creates the parent directories", async () => {
  await files.writeText("accounts/1/regions/france.json", "cells");

  expect(await files.readText("accounts/1/regions/france.json")).toBe("cells");
});

test("writeText replaces an existing file", async () => {
  await files.writeText("regions/france.json", "old");

  await files.writeText("regions/france.json", "new");

  expect(await files.readText("regions/france.json")).toBe("new");
});

test("removePath removes a directory with its content", async () => {
  await files.writeText("accounts/1/regions/france.json", "cells");

  await files.removePath("accounts/1");

  expect(await files.readText("accounts/1/regions/france.json")).toBeNull();
});

test("removePath accepts a missing path", async () => {
  await expect(files.removePath("accounts/1")).resolves.toBeUndefined();
});

test("a compressed photo moves from the cache to the document directory", async () => {
  entries.set("file:///cache/encoded.jpg", "jpeg");

  await photos.compressPhoto({ uri: "file:///photo.heic" }, "accounts/1/photos/a.jpg");

  expect(entries.get(photos.getPhotoUri("accounts/1/photos/a.jpg"))).toBe("jpeg");
  expect(entries.has("file:///cache/encoded.jpg")).toBe(false);
});

test("a downloaded photo is written at the address that getPhotoUri returns", async () => {
  await photos.writePhoto("photo-cache/a.jpg", new Uint8Array([0xff, 0xd8]));

  expect(entries.get(photos.getPhotoUri("photo-cache/a.jpg"))).toBe("\xff\xd8");
});

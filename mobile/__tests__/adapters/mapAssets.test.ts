import { strToU8, zipSync } from "fflate";

import { installMapAssets } from "@/adapters/map/mapAssets";

const mockDisk = new Map<string, Uint8Array>();
const mockBundle = { archiveHash: "first" };

jest.mock("@/assets/map/europe.pmtiles", () => "archive");
jest.mock("@/assets/map/glyphs.zip", () => "glyphs");
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (name: string) => ({
      hash: name === "archive" ? mockBundle.archiveHash : name,
      downloadAsync: async () => ({ localUri: `file:///bundle/${name}` }),
    }),
  },
}));
jest.mock("expo-file-system", () => {
  class File {
    uri: string;
    constructor(parent: string | File, name = "") {
      this.uri = `${typeof parent === "string" ? parent : parent.uri}${name}`;
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create = () => mockDisk.set(this.uri, new Uint8Array());
    write = (content: Uint8Array) => mockDisk.set(this.uri, content);
    bytes = async () => mockDisk.get(this.uri) ?? Promise.reject(new Error(`ENOENT ${this.uri}`));
    copy = async (destination: File) => destination.write(await this.bytes());
    delete = () => mockDisk.forEach((_, uri) => uri.startsWith(this.uri) && mockDisk.delete(uri));
  }
  class Directory extends File {
    constructor(parent: string, name: string) {
      super(parent, `${name}/`);
    }
  }
  return { File, Directory, Paths: { document: "file:///documents/" } };
});

const ARCHIVE_URI = "file:///documents/map/europe.pmtiles";

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set("file:///bundle/archive", strToU8("tiles"));
  mockDisk.set("file:///bundle/glyphs", zipSync({ "NotoSans-Bold/0-255.pbf": strToU8("glyphs") }));
});

test("returns the URLs of the installed assets", async () => {
  expect(await installMapAssets()).toEqual({
    archiveUrl: ARCHIVE_URI,
    glyphsUrl: "file:///documents/map/{fontstack}/{range}.pbf",
  });
});

test("copies the archive", async () => {
  await installMapAssets();

  expect(mockDisk.get(ARCHIVE_URI)).toEqual(strToU8("tiles"));
});

test("unpacks the glyphs", async () => {
  await installMapAssets();

  expect(mockDisk.get("file:///documents/map/NotoSans-Bold/0-255.pbf")).toEqual(strToU8("glyphs"));
});

test("copies nothing on a later launch", async () => {
  await installMapAssets();
  mockDisk.delete("file:///bundle/archive");

  await expect(installMapAssets()).resolves.toMatchObject({ archiveUrl: ARCHIVE_URI });
});

test("replaces the map after an update that changes it", async () => {
  await installMapAssets();
  mockBundle.archiveHash = "second";
  mockDisk.set("file:///bundle/archive", strToU8("new tiles"));

  await installMapAssets();

  expect(mockDisk.get(ARCHIVE_URI)).toEqual(strToU8("new tiles"));
});

test("repeats an interrupted installation", async () => {
  mockDisk.delete("file:///bundle/archive");
  await expect(installMapAssets()).rejects.toThrow("ENOENT");
  mockDisk.set("file:///bundle/archive", strToU8("tiles"));

  await installMapAssets();

  expect(mockDisk.get(ARCHIVE_URI)).toEqual(strToU8("tiles"));
});

import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { sharing } from "@/adapters/sharing";

import { entries, resetFileSystem } from "./fakeFileSystem";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("./fakeFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native", () => ({ Platform: { OS: "ios" }, Share: { share: jest.fn() } }));

const file = { name: "Alps.gpx", mimeType: "application/gpx+xml", text: "<gpx/>" };
const fileUri = "file:///cache/shared/Alps.gpx";

beforeEach(resetFileSystem);

test("shareFile passes a local file with the given name to the share sheet", async () => {
  await sharing.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(fileUri, { mimeType: file.mimeType });
  expect(entries.get(fileUri)).toBe(file.text);
});

test("shareFile removes the file of the previous share", async () => {
  await sharing.shareFile(file);

  await sharing.shareFile({ ...file, name: "Coast.gpx" });

  expect(entries.has(fileUri)).toBe(false);
});

test.each([
  ["ios", "url"],
  ["android", "message"],
] as const)("on %s, a link is shared as %s", async (platform, property) => {
  jest.replaceProperty(Platform, "OS", platform);

  await sharing.shareLink({ title: "Solar roof", url: "https://api.test/1" });

  expect(Share.share).toHaveBeenLastCalledWith({
    title: "Solar roof",
    [property]: "https://api.test/1",
  });
});

test("a picked document is read from the picker's copy", async () => {
  entries.set("file:///cache/copy", file.text);
  const assets = [{ uri: "file:///cache/copy", name: file.name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const document = await sharing.pickDocument();

  expect(document).toMatchObject({ name: file.name, byteCount: 6 });
  expect(await document?.readText()).toBe(file.text);
});

test("a picked document that is not UTF-8 is read with replacement characters", async () => {
  entries.set("file:///cache/copy", "S\xFCd");
  const assets = [{ uri: "file:///cache/copy", name: file.name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const document = await sharing.pickDocument();

  expect(await document?.readText()).toBe("S\uFFFDd");
});

test("a cancelled document picker resolves to null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await sharing.pickDocument()).toBeNull();
});

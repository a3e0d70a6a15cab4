import * as ImagePicker from "expo-image-picker";

import { pickPhotos } from "@/adapters/photoPicker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const library = jest.mocked(ImagePicker);

function buildResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })) };
}

beforeEach(() => jest.clearAllMocks());

test("a picker that ignores the limit is cut to maxCount", async () => {
  library.launchImageLibraryAsync.mockResolvedValue(buildResult("a", "b", "c"));

  expect(await pickPhotos("library", 2)).toEqual({
    status: "picked",
    photos: [{ uri: "a" }, { uri: "b" }],
  });
});

test("a cancelled picker is reported", async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos("library", 2)).toEqual({ status: "cancelled" });
});

test("the camera opens once its permission is granted", async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  library.launchCameraAsync.mockResolvedValue(buildResult("a"));

  expect(await pickPhotos("camera", 1)).toEqual({ status: "picked", photos: [{ uri: "a" }] });
});

test("the camera stays closed when its permission is denied", async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await pickPhotos("camera", 1)).toEqual({ status: "denied" });
  expect(library.launchCameraAsync).not.toHaveBeenCalled();
});

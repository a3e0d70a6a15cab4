import { ImageManipulator } from "expo-image-manipulator";

import { encodePhoto } from "@/adapters/photoEncoder";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** `width` and `height` are those of the decoded image, which the library has turned upright. */
function stubImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/encoded.jpg" }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

test.each([
  [4000, 3000, { width: 2048 }],
  [3000, 4000, { height: 2048 }],
])("a photo of %i × %i px is resized to %j", async (width, height, expectedSize) => {
  const { context } = stubImage(width, height);

  await encodePhoto("file:///photo.heic");

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("a small photo is not enlarged", async () => {
  const { context } = stubImage(800, 600);

  await encodePhoto("file:///photo.png");

  expect(context.resize).not.toHaveBeenCalled();
});

test("a PNG is saved as a JPEG", async () => {
  const { image } = stubImage(800, 600);

  const uri = await encodePhoto("file:///photo.png");

  expect(uri).toBe("file:///cache/encoded.jpg");
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("both decoded images are released when saving fails", async () => {
  const { image, context } = stubImage(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error("Disk full"));

  await expect(encodePhoto("file:///photo.heic")).rejects.toThrow("Disk full");
  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

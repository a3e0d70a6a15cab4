import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PX = 2048;
/** At this quality even 2048 × 2048 px of noise stays under the API's limit of 5 MB. */
const JPEG_QUALITY = 0.75;

/** Resolves to the temporary address of an upright JPEG of at most `MAX_SIDE_PX`. */
export async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's dimensions, the decoded image's include the EXIF rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_SIDE_PX) {
      const original = image;
      context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
      image = await context.renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image.release();
    context.release();
  }
}

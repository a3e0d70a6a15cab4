import * as ImagePicker from "expo-image-picker";

import type { PhotoPickResult, PhotoSource } from "@/lib/services";

export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: "denied" };
  }
  const result = await (source === "camera"
    ? ImagePicker.launchCameraAsync({ mediaTypes: "images" })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }));
  if (result.canceled) return { status: "cancelled" };
  // Android's fallback picker ignores `selectionLimit`.
  return { status: "picked", photos: result.assets.slice(0, maxCount).map(({ uri }) => ({ uri })) };
}

import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { SharingService } from "@/lib/services";

export const sharing: SharingService = {
  shareFile: async ({ name, mimeType, text }) => {
    // The receiving app may read the file after the sheet closes, so the next share removes it.
    removeSharedFiles();
    const directory = getShareDirectory();
    directory.create();
    const file = new File(directory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  removeSharedFiles,
  shareLink: async ({ title, url }) => {
    // Android ignores `url`.
    await Share.share(Platform.OS === "ios" ? { title, url } : { title, message: url });
  },
  pickDocument: async () => {
    // No type filter: providers report GPX files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    // On iOS, `file.text()` throws on bytes that are not UTF-8; TextDecoder replaces them.
    const readText = async (): Promise<string> => new TextDecoder().decode(await file.bytes());
    return { name: assets[0].name, byteCount: file.size, readText };
  },
};

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function removeSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

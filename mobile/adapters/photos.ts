import { File } from "expo-file-system";

import type { PhotoService } from "@/lib/services";

import { createParentDirectory, getDocumentFile, writeDocumentFile } from "./files";
import { encodePhoto } from "./photoEncoder";
import { pickPhotos } from "./photoPicker";

export const photos: PhotoService = {
  pickPhotos,
  compressPhoto: async (photo, path) => {
    const encodedFile = new File(await encodePhoto(photo.uri));
    const destination = getDocumentFile(path);
    createParentDirectory(destination);
    await encodedFile.move(destination, { overwrite: true });
  },
  writePhoto: writeDocumentFile,
  getPhotoUri: (path) => getDocumentFile(path).uri,
  createUploadForm: async (path) => {
    const form = new FormData();
    // Expo's fetch rejects React Native's `{ uri, name, type }` part.
    form.append("file", getDocumentFile(path));
    return form;
  },
};

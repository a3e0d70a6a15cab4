import { Directory, File, Paths } from "expo-file-system";

import type { FileService } from "@/lib/services";

export const files: FileService = {
  readText: async (path) => {
    const file = getDocumentFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: writeDocumentFile,
  removePath: async (path) => {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};

export async function writeDocumentFile(path: string, content: string | Uint8Array): Promise<void> {
  const file = getDocumentFile(path);
  createParentDirectory(file);
  file.write(content);
}

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

import type { FileService } from "@/lib/services";

export class FakeFiles implements FileService {
  readonly textByPath = new Map<string, string>();

  readText = async (path: string): Promise<string | null> => this.textByPath.get(path) ?? null;

  writeText = async (path: string, text: string): Promise<void> => {
    this.textByPath.set(path, text);
  };

  removePath = async (path: string): Promise<void> => {
    for (const filePath of this.textByPath.keys()) {
      if (`${filePath}/`.startsWith(`${path}/`)) this.textByPath.delete(filePath);
    }
  };
}

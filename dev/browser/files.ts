import { encodePhoto } from "@/adapters/photoEncoder";
import { pickPhotos } from "@/adapters/photoPicker";
import type { AppServices } from "@/lib/services";

/** Keeps the document directory in the Cache API, so that its files survive a reload. */
export async function createFileServices(): Promise<Pick<AppServices, "files" | "photos">> {
  const cache = await caches.open("documents");
  const photoUriByPath = new Map<string, string>();

  async function listPaths(): Promise<string[]> {
    return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
  }

  async function readBlob(path: string): Promise<Blob> {
    const response = await cache.match(`/${path}`);
    if (!response) throw new Error(`No file at path "${path}"`);
    return response.blob();
  }

  async function registerPhoto(path: string): Promise<void> {
    photoUriByPath.set(path, URL.createObjectURL(await readBlob(path)));
  }

  async function writePhoto(path: string, content: BodyInit): Promise<void> {
    await cache.put(
      `/${path}`,
      new Response(content, { headers: { "Content-Type": "image/jpeg" } }),
    );
    await registerPhoto(path);
  }

  // `getPhotoUri` is synchronous, so the stored photos get their addresses before the app starts.
  await Promise.all((await listPaths()).filter((path) => path.endsWith(".jpg")).map(registerPhoto));

  return {
    files: {
      readText: async (path) => (await cache.match(`/${path}`))?.text() ?? null,
      writeText: (path, text) => cache.put(`/${path}`, new Response(text)),
      removePath: async (path) => {
        for (const filePath of await listPaths()) {
          if (`${filePath}/`.startsWith(`${path}/`)) await cache.delete(`/${filePath}`);
        }
      },
    },
    photos: {
      pickPhotos,
      compressPhoto: async (photo, path) => {
        const encodedPhoto = await fetch(await encodePhoto(photo.uri));
        await writePhoto(path, await encodedPhoto.blob());
      },
      writePhoto,
      getPhotoUri: (path) => photoUriByPath.get(path) ?? "",
      createUploadForm: async (path) => {
        const form = new FormData();
        form.append("file", await readBlob(path), "photo.jpg");
        return form;
      },
    },
  };
}

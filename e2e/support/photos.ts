import { randomBytes } from "node:crypto";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import { uploadMedia } from "@/lib/api/media";

import { pressButton } from "./interactions";
import type { Member } from "./members";

/** Returns a JPEG of random colours, so that no two photos count as duplicates. */
export function createPhoto(width = 800, height = 600): Promise<Buffer> {
  const raw = { width: 8, height: 6, channels: 3 } as const;
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  return sharp(pixels, { raw }).resize(width, height).jpeg().toBuffer();
}

/** Resolves to the media key of `photo`, by default a new random one. */
export async function uploadPhoto({ api }: Member, photo?: Buffer): Promise<string> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(photo ?? (await createPhoto()))]), "photo.jpg");
  return (await uploadMedia(api, form)).key;
}

/** Picks `photos` from the library in an open form. */
export async function addPhotos(page: Page, photos: Buffer[]): Promise<void> {
  await pressButton(page, /^Add photos?$/);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose from library"),
  ]);
  await fileChooser.setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

import type { Page } from "@playwright/test";

import { createBuild } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";

import { uploadPhoto, type Member } from "./members";

export async function postQuestion(author: Member, title: string): Promise<Schemas["Build"]> {
  const photoKeys = [await uploadPhoto(author)];
  return createBuild(author.api, { title, category: "electrical", isQuestion: true, photoKeys });
}

/** Picks `photos` from the library in an open form. */
export async function addPhotos(page: Page, photos: Buffer[]): Promise<void> {
  await page.getByRole("button", { name: "Add photos" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (
    await fileChooser
  ).setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

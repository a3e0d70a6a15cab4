import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { AVATAR_SIZE } from "./avatars";
import { AVATAR_IMAGES } from "./catalog/avatars";
import { BUILD_IMAGES } from "./catalog/builds";
import type { Illustration } from "./catalog/illustration";
import { PLACE_IMAGES } from "./catalog/places";
import { PRODUCT_IMAGES } from "./catalog/products";
import { VEHICLE_IMAGES } from "./catalog/vehicles";
import { IMAGE_HEIGHT, IMAGE_WIDTH } from "./core/lighting";
import { createDocument } from "./core/svg";

const IMAGE_DIRECTORY = path.join(__dirname, "../../server/dev/demo/images");
const THUMBNAIL_DIRECTORY = path.join(IMAGE_DIRECTORY, "thumbnails");
const THUMBNAIL_WIDTH = 400;

async function renderImages(
  images: Record<string, Illustration>,
  width: number,
  height: number,
  namePattern: RegExp,
): Promise<void> {
  for (const [name, drawImage] of Object.entries(images)) {
    if (!namePattern.test(name)) continue;
    const imagePath = path.join(IMAGE_DIRECTORY, `${name}.jpg`);
    await sharp(Buffer.from(createDocument(width, height, drawImage(name))))
      .jpeg({ quality: 74, mozjpeg: true })
      .toFile(imagePath);
    await sharp(imagePath)
      .resize({ width: THUMBNAIL_WIDTH, withoutEnlargement: true })
      .jpeg({ quality: 70 })
      .toFile(path.join(THUMBNAIL_DIRECTORY, `${name}.jpg`));
  }
}

/** Renders the demo images whose names match `namePattern`. */
async function renderDemoImages(namePattern: RegExp): Promise<void> {
  await mkdir(THUMBNAIL_DIRECTORY, { recursive: true });
  const photos = { ...VEHICLE_IMAGES, ...PLACE_IMAGES, ...BUILD_IMAGES, ...PRODUCT_IMAGES };
  await renderImages(AVATAR_IMAGES, AVATAR_SIZE, AVATAR_SIZE, namePattern);
  await renderImages(photos, IMAGE_WIDTH, IMAGE_HEIGHT, namePattern);
}

void renderDemoImages(new RegExp(process.argv[2] ?? ""));

import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { drawIcon, drawMark, ICON_SIZE } from "./brand/mark";
import { drawWelcome, WELCOME_HEIGHT, WELCOME_WIDTH } from "./brand/welcome";
import { createDocument, createVerticalGradient, type Svg } from "./core/svg";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../mobile/assets/images");
const VIOLET = createVerticalGradient("#b98ffb", "#8f5bea");

/** Android masks an adaptive icon to a circle of 61% of its size; this scale keeps the mark inside it. */
const ADAPTIVE_SCALE = 0.72;

function rasterizeIcon(content: Svg): sharp.Sharp {
  return sharp(Buffer.from(createDocument(ICON_SIZE, ICON_SIZE, content))).png({
    compressionLevel: 9,
  });
}

async function renderBrandImages(): Promise<void> {
  const welcome = sharp(Buffer.from(createDocument(WELCOME_WIDTH, WELCOME_HEIGHT, drawWelcome())));
  const images = {
    // The App Store refuses an icon with an alpha channel.
    "icon.png": rasterizeIcon(drawIcon()).removeAlpha(),
    "adaptive-icon.png": rasterizeIcon(drawMark("#ffffff", ADAPTIVE_SCALE)),
    "monochrome-icon.png": rasterizeIcon(drawMark("#000000", ADAPTIVE_SCALE)),
    "splash-icon.png": rasterizeIcon(drawMark(VIOLET, 1)),
    "mark.png": rasterizeIcon(drawMark(VIOLET, 1.44)).resize(384),
    "welcome.jpg": welcome.jpeg({ quality: 92, mozjpeg: true, chromaSubsampling: "4:4:4" }),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    Object.entries(images).map(([fileName, image]) =>
      image.toFile(path.join(OUTPUT_DIRECTORY, fileName)),
    ),
  );
}

void renderBrandImages();

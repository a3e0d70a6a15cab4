// Writes the map's pin images. Run with `npx tsx dev/map/render-pins.ts`.
import { join } from "node:path";

import sharp from "sharp";

import { darkTheme, placeTypeFills } from "../../mobile/constants/theme";

const OUTPUT_DIRECTORY = join(__dirname, "../../mobile/assets/pins");
const PIXELS_PER_UNIT = 3.75;
const WIDTH = 40;
const HEIGHT = 44;
const { onFill, accentFill, dangerFill } = darkTheme.colors;

/** `symbol` is drawn around the origin, which is the centre of the pin's head. */
function drawPin(fill: string, symbol: string): string {
  const outline =
    "M20 42.5C18 38.5 15.5 35 12.5 32.6A14.2 14.2 0 1 1 27.5 32.6C24.5 35 22 38.5 20 42.5Z";
  return `
    <filter id="blur"><feGaussianBlur stdDeviation="1"/></filter>
    <path d="${outline}" stroke="#000" stroke-width="2" opacity="0.4" filter="url(#blur)"/>
    <path d="${outline}" fill="${fill}" stroke="${onFill}" stroke-width="1.6" stroke-linejoin="round"/>
    <g transform="translate(20 20.5)" fill="${onFill}" fill-rule="evenodd">${symbol}</g>`;
}

const drawings = {
  park: drawPin(
    placeTypeFills.park,
    `<path d="M-4.5 -7.5H1.5A4.9 4.9 0 0 1 1.5 2.3H-1.3V7.5H-4.5ZM-1.3 -4.6V-0.6H1.2A2 2 0 0 0 1.2 -4.6Z"/>`,
  ),
  sleep: drawPin(
    placeTypeFills.sleep,
    `<path d="M-1.2 -7.7A7.8 7.8 0 1 0 7.7 1.6A6.5 6.5 0 0 1 -1.2 -7.7Z"/>`,
  ),
  explore: drawPin(
    placeTypeFills.explore,
    `<path d="M0 -9L5.2 -2H2.8L7.4 4.6H1.4V8H-1.4V4.6H-7.4L-2.8 -2H-5.2Z"/>`,
  ),
  position: drawPin(accentFill, `<circle r="5"/>`),
  favourite: `
    <g transform="translate(32 8.5)">
      <circle r="7.2" fill="${onFill}"/>
      <path d="M0 4.4L-3.7 0.7A2.6 2.6 0 1 1 0 -2.7A2.6 2.6 0 1 1 3.7 0.7Z" fill="${dangerFill}"/>
    </g>`,
};

async function renderPins(): Promise<void> {
  for (const [name, drawing] of Object.entries(drawings)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
      width="${WIDTH * PIXELS_PER_UNIT}" height="${HEIGHT * PIXELS_PER_UNIT}">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
      .png()
      .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void renderPins();

import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Software WebGL for the map, and no connections to the browser vendor's services. */
export const CHROMIUM_ARGUMENTS = [
  "--use-angle=swiftshader",
  "--enable-unsafe-swiftshader",
  "--disable-gpu-compositing",
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const programPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => PROGRAM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!programPath) {
    throw new Error(`None of ${PROGRAM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  }
  return programPath;
}

import { mixColors, multiplyColors } from "./color";
import { recolorSvg } from "./effects";
import type { Random } from "./random";
import type { Svg } from "./svg";

interface Lighting {
  /** Gradient stops from the zenith to the horizon. */
  sky: string[];
  sun: string;
  /** Height of the sun or moon above the horizon, in pixels. */
  sunAltitude: number;
  /** The colour that distant terrain fades to. */
  haze: string;
  shadow: string;
  /** Multiplied into every surface colour. */
  ambient: string;
  /** How far terrain colours are mixed towards `shadow`, from 0 to 1. */
  shadowRatio: number;
  water: string;
  isDark: boolean;
}

export interface Scene {
  lighting: Lighting;
  random: Random;
}

export const IMAGE_WIDTH = 1280;
export const IMAGE_HEIGHT = 960;

export const LIGHTINGS = {
  day: {
    sky: ["#2f86cf", "#6db9e6", "#b9e2ef", "#f4f3dc"],
    sun: "#fffdf0",
    sunAltitude: 410,
    haze: "#9cc6e2",
    shadow: "#173f52",
    ambient: "#ffffff",
    shadowRatio: 0.04,
    water: "#1f9db5",
    isDark: false,
  },
  morning: {
    sky: ["#4f9fae", "#96cbc4", "#e9e6c0", "#ffd9a0"],
    sun: "#fff6d6",
    sunAltitude: 310,
    haze: "#b5d3c6",
    shadow: "#153f45",
    ambient: "#fffaec",
    shadowRatio: 0.14,
    water: "#2f8f96",
    isDark: false,
  },
  dawn: {
    sky: ["#6670bd", "#b596d2", "#f7b5bb", "#ffe2bd"],
    sun: "#fff0dc",
    sunAltitude: 250,
    haze: "#d3aacb",
    shadow: "#322f63",
    ambient: "#fdeef0",
    shadowRatio: 0.26,
    water: "#6478b8",
    isDark: false,
  },
  golden: {
    sky: ["#dd7a55", "#f2a35e", "#fbcd7c", "#ffeeb8"],
    sun: "#fff6d2",
    sunAltitude: 270,
    haze: "#eeae7c",
    shadow: "#47283a",
    ambient: "#ffecce",
    shadowRatio: 0.2,
    water: "#4d8a92",
    isDark: false,
  },
  sunset: {
    sky: ["#43347f", "#a34c93", "#f2736f", "#ffc477"],
    sun: "#ffdfa6",
    sunAltitude: 190,
    haze: "#cf6f8c",
    shadow: "#2b1a48",
    ambient: "#f7d3cb",
    shadowRatio: 0.5,
    water: "#54408c",
    isDark: false,
  },
  dusk: {
    sky: ["#1c1a4a", "#47309a", "#9a62dc", "#ffab9a"],
    sun: "#ffd9cf",
    sunAltitude: 380,
    haze: "#8c62cc",
    shadow: "#1a1740",
    ambient: "#cdbcec",
    shadowRatio: 0.66,
    water: "#35297a",
    isDark: true,
  },
  night: {
    sky: ["#0b1433", "#14295a", "#22508a", "#4f8fb5"],
    sun: "#d9ecff",
    sunAltitude: 390,
    haze: "#35649a",
    shadow: "#0b1631",
    ambient: "#9fb3de",
    shadowRatio: 0.62,
    water: "#122a55",
    isDark: true,
  },
  aurora: {
    sky: ["#0a1230", "#10284b", "#14566a", "#48ab9a"],
    sun: "#c8ffe9",
    sunAltitude: 400,
    haze: "#2b7585",
    shadow: "#0a1a30",
    ambient: "#a3c6dc",
    shadowRatio: 0.5,
    water: "#0f3048",
    isDark: true,
  },
} satisfies Record<string, Lighting>;

export type LightingName = keyof typeof LIGHTINGS;

/** Returns a terrain `color` at `distance`: -1 is a foreground silhouette, 0 the subject, 1 the horizon. */
export function shadeTerrain({ lighting }: Scene, color: string, distance: number): string {
  const litColor = mixColors(
    multiplyColors(color, lighting.ambient),
    lighting.shadow,
    lighting.shadowRatio,
  );
  return mixColors(litColor, distance < 0 ? lighting.shadow : lighting.haze, Math.abs(distance));
}

/** Applies `shadeTerrain` to every colour of `content`. */
export function shadeLayer(scene: Scene, distance: number, content: Svg): Svg {
  return recolorSvg(content, (color) => shadeTerrain(scene, color, distance));
}

/** Applies only the ambient colour, which keeps a subject brighter than the terrain around it. */
export function shadeSubject({ lighting }: Scene, content: Svg): Svg {
  return recolorSvg(content, (color) => multiplyColors(color, lighting.ambient));
}

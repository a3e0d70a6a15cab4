import { appendAlpha } from "./color";

/** SVG markup. An array is painted in order, back to front. */
export type Svg = string | Svg[];
export type Point = [x: number, y: number];
/** A colour, or a function that defines a gradient under the given element id. */
export type Paint = string | ((id: string) => string);

let definitionCount = 0;

export function createId(): string {
  return `id${definitionCount++}`;
}

export function joinSvg(content: Svg): string {
  return typeof content === "string" ? content : content.map(joinSvg).join("");
}

function formatStops(colors: string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join("");
}

export function createVerticalGradient(...colors: string[]): Paint {
  return (id) => `<linearGradient id="${id}" x2="0" y2="1">${formatStops(colors)}</linearGradient>`;
}

export function createHorizontalGradient(...colors: string[]): Paint {
  return (id) => `<linearGradient id="${id}">${formatStops(colors)}</linearGradient>`;
}

export function createRadialGradient(...colors: string[]): Paint {
  return (id) => `<radialGradient id="${id}">${formatStops(colors)}</radialGradient>`;
}

function fillElement(element: string, paint: Paint): Svg {
  if (typeof paint === "string") return `<${element} fill="${paint}"/>`;
  const id = createId();
  return `${paint(id)}<${element} fill="url(#${id})"/>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  paint: Paint,
  radius = 0,
): Svg {
  return fillElement(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`,
    paint,
  );
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  paint: Paint,
): Svg {
  return fillElement(`ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`, paint);
}

export function drawCircle(x: number, y: number, radius: number, paint: Paint): Svg {
  return drawEllipse(x, y, radius, radius, paint);
}

export function drawRing(x: number, y: number, radius: number, color: string, width: number): Svg {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function fillPath(path: string, paint: Paint): Svg {
  return fillElement(`path d="${path}"`, paint);
}

export function strokePath(path: string, color: string, width: number, dashes?: string): Svg {
  const pattern = dashes ? `stroke-dasharray="${dashes}"` : `stroke-linecap="round"`;
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round" ${pattern}/>`;
}

export function formatPath(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

export function drawPolygon(points: Point[], paint: Paint): Svg {
  return fillPath(`${formatPath(points)}Z`, paint);
}

export function drawGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity: number,
  radiusY = radius,
): Svg {
  const falloff = [1, 0.55, 0.24, 0.07, 0].map((ratio) => appendAlpha(color, opacity * ratio));
  return drawEllipse(x, y, radius, radiusY, createRadialGradient(...falloff));
}

export function formatRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const upperRight = `h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}`;
  const lowerLeft = `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}`;
  return `M${x + radius} ${y}${upperRight}${lowerLeft}Z`;
}

export function createDocument(width: number, height: number, content: Svg): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${joinSvg(content)}</svg>`;
}

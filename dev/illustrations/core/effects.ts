import { createId, joinSvg, type Svg } from "./svg";

export function transformSvg(transform: string, content: Svg): Svg {
  return [`<g transform="${transform}">`, content, "</g>"];
}

export function moveSvg(x: number, y: number, scale: number, content: Svg): Svg {
  return transformSvg(`translate(${x} ${y}) scale(${scale})`, content);
}

/** Paints `content` and its reflection about x = `axisX`. */
export function mirrorSvg(axisX: number, content: Svg): Svg {
  return [content, transformSvg(`matrix(-1 0 0 1 ${axisX * 2} 0)`, content)];
}

export function applyOpacity(opacity: number, content: Svg): Svg {
  return [`<g opacity="${opacity}">`, content, "</g>"];
}

function filterSvg(primitive: string, content: Svg): Svg {
  const id = createId();
  const region = `filterUnits="userSpaceOnUse" x="-1500" y="-1500" width="4000" height="4000"`;
  return [
    `<filter id="${id}" ${region} color-interpolation-filters="sRGB">${primitive}</filter><g filter="url(#${id})">`,
    content,
    "</g>",
  ];
}

export function blurSvg(deviation: number, content: Svg): Svg {
  return filterSvg(`<feGaussianBlur stdDeviation="${deviation}"/>`, content);
}

/** Blurs a backdrop. The sharp copy underneath keeps the image's edges opaque. */
export function defocusSvg(deviation: number, content: Svg): Svg {
  return [content, blurSvg(deviation, content)];
}

export function addDropShadow(content: Svg): Svg {
  return filterSvg(
    `<feDropShadow dx="-12" dy="14" stdDeviation="9" flood-color="#17132e" flood-opacity="0.42"/>`,
    content,
  );
}

/** Shows `content` where `mask` is white. */
export function maskSvg(mask: Svg, content: Svg): Svg {
  const id = createId();
  return [`<mask id="${id}">`, mask, `</mask><g mask="url(#${id})">`, content, "</g>"];
}

export function clipSvg(path: string, content: Svg): Svg {
  const id = createId();
  return [
    `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">`,
    content,
    "</g>",
  ];
}

/** Maps every `#rrggbb` colour. Light sources use the `rgb()` notation to stay unchanged. */
export function recolorSvg(content: Svg, mapColor: (color: string) => string): Svg {
  return joinSvg(content).replace(/#[0-9a-f]{6}/g, (color) => mapColor(color));
}

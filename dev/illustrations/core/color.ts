/** Every function takes colours as `#rrggbb`. */

function parseColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function combineChannels(
  first: string,
  second: string,
  combine: (a: number, b: number) => number,
): string {
  const secondChannels = parseColor(second);
  const channels = parseColor(first).map((channel, index) =>
    Math.round(combine(channel, secondChannels[index] ?? 0)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

export function mixColors(from: string, to: string, ratio: number): string {
  return combineChannels(from, to, (a, b) => a + (b - a) * ratio);
}

export function multiplyColors(first: string, second: string): string {
  return combineChannels(first, second, (a, b) => (a * b) / 255);
}

/** Mixes towards indigo, because shadows mixed towards black look grey. */
export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, "#17132e", ratio);
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, "#fffaf0", ratio);
}

export function appendAlpha(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

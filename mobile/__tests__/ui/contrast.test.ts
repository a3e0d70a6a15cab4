import { solidToneColors, toneColors } from "@/components/ui/tones";
import {
  darkTheme,
  lightTheme,
  overlayColors,
  placeTypeFills,
  type ColorName,
} from "@/constants/theme";

const AA_TEXT_RATIO = 4.5;
const AA_COMPONENT_RATIO = 3;

// prettier-ignore
const TEXT_COLORS: ColorName[] = [
  "text", "textSecondary", "chipText", "accent", "success", "warning", "danger",
  "park", "sleep", "explore", "show", "meetup",
];

const textPairs: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: "background" as const })),
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: "surface" as const })),
  ...Object.values(toneColors),
  ...Object.values(toneColors).map((pair) => ({ ...pair, foreground: "text" as const })),
  ...Object.values(solidToneColors),
];

function parseChannels(hexColor: string) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: (string | number[])[]) {
  const luminances = colors.map((color) =>
    getLuminance(Array.isArray(color) ? color : parseChannels(color)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula gives WCAG's ratio for black on white", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each([
  ["dark", darkTheme.colors],
  ["light", lightTheme.colors],
])("the %s theme", (_name, colors) => {
  test("meets WCAG AA for every pair of text and background", () => {
    const failingPairs = textPairs.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < AA_TEXT_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });

  test("meets WCAG AA for a rating star", () => {
    expect(getContrastRatio(colors.star, colors.background)).toBeGreaterThanOrEqual(
      AA_COMPONENT_RATIO,
    );
  });

  test.each(["background", "surface"] as const)(
    "meets WCAG AA for an input border on %s",
    (name) => {
      expect(getContrastRatio(colors.inputBorder, colors[name])).toBeGreaterThanOrEqual(
        AA_COMPONENT_RATIO,
      );
    },
  );
});

test.each(Object.entries(placeTypeFills))("the %s pin meets WCAG AA", (_type, fill) => {
  expect(getContrastRatio(darkTheme.colors.onFill, fill)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
});

test("text over the backdrop meets WCAG AA on a white photo", () => {
  const grey = 1 - parseFloat(overlayColors.backdrop.split(",")[3]);

  expect(getContrastRatio(darkTheme.colors.onFill, [grey, grey, grey])).toBeGreaterThanOrEqual(
    AA_TEXT_RATIO,
  );
});

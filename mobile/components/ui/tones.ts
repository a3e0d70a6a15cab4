import type { ColorName } from "@/constants/theme";

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

type ToneColors = Record<Tone, { foreground: ColorName; background: ColorName }>;

export const toneColors: ToneColors = {
  neutral: { foreground: "chipText", background: "border" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
};

export const solidToneColors: ToneColors = {
  neutral: { foreground: "text", background: "surface" },
  accent: { foreground: "onFill", background: "accentFill" },
  success: { foreground: "onFill", background: "successFill" },
  warning: { foreground: "background", background: "warning" },
  danger: { foreground: "onFill", background: "dangerFill" },
};

import type { ReactNode } from "react";
import { Dimensions, Text, type TextProps, type TextStyle } from "react-native";

type RenderText = (props: TextProps, ref: unknown) => ReactNode;

/**
 * Makes the root element's CSS property `--font-scale` act like a phone's text size setting, which
 * react-native-web lacks. A change reaches `useWindowDimensions` with the next resize event.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = Number(document.documentElement.style.getPropertyValue("--font-scale") || 1);
  });

  const textComponent = Text as unknown as { render: RenderText };
  const renderText = textComponent.render;
  textComponent.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    if (!maxScale) return renderText(props, ref);
    const scaleLimit = { textSizeAdjust: `calc(min(var(--font-scale, 1), ${maxScale}) * 100%)` };
    return renderText({ ...props, style: [props.style, scaleLimit as TextStyle] }, ref);
  };
}

import type { ReactElement } from "react";

import { useIsLargeText } from "@/hooks/useIsLargeText";

import { Text, type TextProps } from "./Text";

interface ClampedTextProps extends TextProps {
  numberOfLines: number;
}

/** Doubles `numberOfLines` for large text, so that it shows about as many words. */
export function ClampedText({ numberOfLines, ...props }: ClampedTextProps): ReactElement {
  return <Text numberOfLines={useIsLargeText() ? 2 * numberOfLines : numberOfLines} {...props} />;
}

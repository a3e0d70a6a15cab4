import type { ReactElement } from "react";

import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { countCharacters } from "@/lib/format/text";

const VISIBILITY_THRESHOLD = 0.8;

/** Renders nothing until `text` is near `maxLength`. */
export function CharacterCounter({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactElement | null {
  const { formatNumber } = useFormat();
  const characterCount = countCharacters(text);
  if (characterCount < maxLength * VISIBILITY_THRESHOLD) return null;
  return (
    <Text variant="metadata" color={characterCount > maxLength ? "danger" : "textSecondary"}>
      {`${formatNumber(characterCount)} / ${formatNumber(maxLength)}`}
    </Text>
  );
}

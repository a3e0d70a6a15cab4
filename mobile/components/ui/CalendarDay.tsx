import type { ReactElement } from "react";
import { View } from "react-native";
import type { CalendarProps, DateData } from "react-native-calendars";

import { MAX_BAR_FONT_SCALE, radii, sizes, type ColorName } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { createThemedStyles } from "@/hooks/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CIRCLE_SIZE = 28;
const BAR_HEIGHT = 3;

export type DayMarkings = NonNullable<CalendarProps["markedDates"]>;

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  /** Draws `selected` as a circle, `marked` as a range and `periods` as bars. */
  marking?: DayMarkings[string];
  onPress?: (date?: DateData) => void;
}

function getNumberColor({ state, marking }: CalendarDayProps): ColorName {
  if (marking?.selected) return "onFill";
  return state === "today" ? "accent" : "text";
}

export function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const styles = useStyles();
  const { formatDate } = useFormat();
  if (!date) return null;
  return (
    <Touchable
      aria-label={[formatDate(date.dateString, "longDate"), marking?.accessibilityLabel]
        .filter(Boolean)
        .join(", ")}
      accessibilityState={{ selected: marking?.selected }}
      disabled={state === "disabled"}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      {marking?.marked && (
        <View
          style={[
            styles.range,
            marking.startingDay && styles.rangeStart,
            marking.endingDay && styles.rangeEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          state === "today" && styles.today,
          marking?.selected && styles.selected,
        ]}
      >
        <Text
          variant="labelStrong"
          color={getNumberColor({ state, marking })}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
      {marking?.periods?.map(({ color, startingDay, endingDay }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: color },
            startingDay && styles.barStart,
            endingDay && styles.barEnd,
          ]}
        />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { width: "100%", height: sizes.touchTarget, gap: 1.5, paddingTop: 3 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.round,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { borderWidth: 0, backgroundColor: colors.accentFill },
  range: {
    position: "absolute",
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.accentTint,
  },
  rangeStart: { left: "50%" },
  rangeEnd: { right: "50%" },
  bar: { height: BAR_HEIGHT },
  barStart: { marginLeft: 8, borderTopLeftRadius: BAR_HEIGHT, borderBottomLeftRadius: BAR_HEIGHT },
  barEnd: { marginRight: 8, borderTopRightRadius: BAR_HEIGHT, borderBottomRightRadius: BAR_HEIGHT },
}));

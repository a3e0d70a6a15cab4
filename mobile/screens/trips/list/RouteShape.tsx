import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { projectTripShape } from "@/lib/trips/shape";
import type { Trip } from "@/lib/trips/trip";

const SIZE = { width: 350, height: 150 };
const GRID_STEP = 25;
const GRID_PATH = Array.from({ length: SIZE.width / GRID_STEP }, (_, index) => {
  const offset = (index + 0.5) * GRID_STEP;
  return `M${offset} 0V${SIZE.height}M0 ${offset}H${SIZE.width}`;
}).join("");
const LINE_STYLE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

export const ROUTE_SHAPE_ASPECT_RATIO = SIZE.width / SIZE.height;

/** Draws a trip's line and stops. A list of real maps would cost a GL surface per card. */
export function RouteShape({ stops, route }: Pick<Trip, "stops" | "route">): ReactElement {
  const { colors } = useTheme();
  const { linePath, stopPoints } = useMemo(
    () => projectTripShape(stops, route, SIZE),
    [stops, route],
  );

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.accentTint, colors.surface]}
      locations={[0.35, 1]}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <Path d={GRID_PATH} stroke={colors.accent} strokeOpacity={0.08} />
        {route && (
          <Path
            d={linePath}
            {...LINE_STYLE}
            stroke={colors.accent}
            strokeWidth={10}
            strokeOpacity={0.16}
          />
        )}
        <Path
          d={linePath}
          {...LINE_STYLE}
          stroke={colors.accent}
          strokeWidth={3}
          strokeDasharray={route ? undefined : [1, 7]}
        />
        {stopPoints.map(({ x, y }, index) => {
          const isEnd = index === 0 || index === stopPoints.length - 1;
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isEnd ? 6 : 3.5}
              fill={index === stopPoints.length - 1 ? colors.accentFill : colors.onFill}
              stroke={index === stopPoints.length - 1 ? colors.onFill : colors.accentFill}
              strokeWidth={isEnd ? 3 : 2}
            />
          );
        })}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: ROUTE_SHAPE_ASPECT_RATIO } });

import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

/** Arcs of one circle, anticlockwise from the opening. The last one includes the bar. */
const SEGMENTS = [
  { color: "#EA4335", path: "M18.5 5.9A9 9 0 0 0 3.9 8" },
  { color: "#FBBC05", path: "M3.9 8A9 9 0 0 0 3.9 16" },
  { color: "#34A853", path: "M3.9 16A9 9 0 0 0 18.2 18.5" },
  { color: "#4285F4", path: "M18.2 18.5A9 9 0 0 0 21 12.2H12" },
];

/** Google's sign-in guidelines do not allow a single-colour logo. */
export function GoogleLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {SEGMENTS.map(({ color, path }) => (
        <Path key={color} d={path} fill="none" stroke={color} strokeWidth={4.2} />
      ))}
    </Svg>
  );
}

import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  formatRoundedRect,
  strokePath,
  type Svg,
} from "../core/svg";
import {
  CHROME,
  drawBodywork,
  drawCabInterior,
  drawCabinWindow,
  drawGlass,
  drawSeams,
  drawWheel,
  drawWheelArch,
  type Livery,
  TRIM,
} from "./parts";

export function drawMotorhome({ body, accent, hasLightsOn }: Livery): Svg {
  const cabOutline = "M440-36V-214H520L574-146Q620-134 638-112Q648-98 648-76V-48Q648-36 634-36Z";
  const cabinOutline =
    "M6-62V-270Q6-294 32-294H420Q470-308 540-304Q596-298 598-252Q598-218 560-214H470Q452-212 452-192V-36H90Z";
  return [
    drawRect(130, -306, 76, 14, "#d9dce2", 6),
    fillPath("M280-292a27 24 0 0 1 54 0Z", "#eef0f3"),
    drawBodywork(cabOutline, accent, [
      drawSeams("M460-50V-206H514L564-140V-100"),
      fillPath("M440-56H596l8-26h50V-30H440Z", "#343946"),
      fillPath(
        "M590-136Q624-128 640-106L610-110Q596-118 590-136Z",
        hasLightsOn ? "rgb(255,240,200)" : "#eef5fb",
      ),
      drawWheelArch(552, 37),
    ]),
    drawGlass("M470-198H510L554-142V-130L470-142Z", 490, false, drawCabInterior(470, -140)),
    fillPath("M522-212L574-146h-10L514-211Z", "#35516e"),
    drawRect(538, -170, 16, 36, TRIM, 6),
    drawBodywork(cabinOutline, body, [
      fillPath("M0-138C160-110 300-112 460-150V-128C300-96 140-96 0-118Z", accent),
      fillPath("M0-110C140-88 300-88 460-120v6C300-80 140-80 0-102Z", darkenColor(accent, 0.4)),
      fillPath("M330-262C440-232 520-226 600-240v12C500-216 420-226 330-262Z", accent),
      drawRect(0, -64, 460, 30, "#8d94a1"),
      drawSeams(formatRoundedRect(222, -240, 64, 192, 12) + formatRoundedRect(26, -150, 70, 78, 8)),
      mapRange(4, (index) => strokePath(`M312 ${-88 + index * 5}h44`, "#17132e50", 2)),
      drawRect(4, -130, 10, 52, "#d8363f", 4),
      drawWheelArch(158, 37, "#8d94a1"),
    ]),
    drawRect(70, -276, 330, 12, createVerticalGradient("#f4f5f7", "#8d94a1"), 6),
    drawCabinWindow(48, -234, 120, 60, hasLightsOn, 13),
    drawCabinWindow(308, -226, 122, 68, hasLightsOn, 13),
    drawCabinWindow(490, -282, 68, 30, hasLightsOn, 14),
    drawGlass(formatRoundedRect(238, -224, 32, 66, 10), 230, hasLightsOn),
    drawRect(228, -146, 16, 7, TRIM, 3),
    [158, 552].map((x) => drawWheel(x, 37, "alloy")),
  ];
}

export function drawCaravan({ body, accent, hasLightsOn }: Livery): Svg {
  const outline =
    "M44-36Q6-40 4-104C2-200 50-246 150-248H270C380-246 428-190 428-110Q428-40 392-36Z";
  const awning = mapRange(8, (index) =>
    fillPath(
      `M${68 + index * 14} -208h14l${index - 3} 24a8 7 0 0 1-16 0Z`,
      index % 2 ? "#fffaf0" : accent,
    ),
  );
  return [
    drawRect(140, -260, 140, 16, createVerticalGradient("#fffaf0", "#b9b4a8"), 8),
    strokePath("M400-42H500l14-8h14M484-76V-14M60-38L48-2h-8M376-38l12 36h8", "#596070", 6),
    drawCircle(484, -11, 11, TRIM),
    drawRect(436, -98, 30, 54, createHorizontalGradient(darkenColor(accent, 0.3), accent), 12),
    drawRect(444, -106, 14, 10, CHROME, 2),
    drawBodywork(outline, "#f7f0df", [
      fillPath("M0-122H300l26 22l20-22H430V-30H0Z", body),
      strokePath("M0-122H300l26 22l20-22H430", CHROME, 6),
      mapRange(13, (index) => drawRect(0, -236 + index * 16, 430, 1.4, "#17132e18")),
      strokePath(outline, "#c3cad6", 9),
      drawWheelArch(168, 33, "#f7f0df"),
    ]),
    drawCabinWindow(68, -198, 110, 60, hasLightsOn, 16),
    awning,
    drawCabinWindow(318, -196, 72, 56, hasLightsOn, 18),
    fillPath(
      "M228-42V-190q0-30 34-30t34 30V-42Z",
      createVerticalGradient(lightenColor(body, 0.2), darkenColor(body, 0.2)),
    ),
    strokePath("M228-42V-190q0-30 34-30t34 30V-42Z", CHROME, 3.5),
    drawGlass(formatRoundedRect(244, -196, 36, 36, 18), 240, hasLightsOn),
    drawRect(278, -128, 13, 5, CHROME, 2),
    strokePath("M236-36v16h52v-16", "#596070", 4),
    drawEllipse(9, -88, 5, 11, "#d8363f"),
    drawWheel(168, 33, "classic"),
  ];
}

import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import {
  createHorizontalGradient,
  createVerticalGradient,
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
  drawLadder,
  drawRoofRack,
  drawSeams,
  drawWheel,
  drawWheelArch,
  type Livery,
  TRIM,
} from "./parts";

export function drawPanelVan({ body, accent, hasLightsOn }: Livery): Svg {
  const outline =
    "M8-36L4-150Q6-232 18-250Q26-262 48-262H384Q422-261 442-232L506-152Q556-140 582-120Q598-106 598-80V-48Q598-36 584-36Z";
  return [
    drawRoofRack(30, -262, 360),
    drawBodywork(outline, body, [
      drawRect(26, -220, 178, 72, "#17132e14", 10),
      fillPath("M0-134L520-126l-4 7L0-122Z", "#ffffff30"),
      fillPath("M0-122L516-119l-30 6L0-111Z", "#17132e20"),
      fillPath("M0-104H352l-8 9H0ZM0-91H340l-4 4H0Z", accent),
      drawSeams("M216-62V-232H360V-62M368-62V-224H432L496-142V-104M24-62V-240M40-141H216"),
      fillPath("M0-64H540l10-22h50V-30H0Z", "#343946"),
      fillPath(
        "M540-132Q572-126 592-106L560-108Q546-114 540-132Z",
        hasLightsOn ? "rgb(255,240,200)" : "#eef5fb",
      ),
      drawRect(2, -138, 13, 58, createVerticalGradient("#d8363f", "#ffb9a0", "#d8363f"), 4),
      [126, 494].map((x) => drawWheelArch(x, 39)),
      [220, 320, 410].map((x) => drawRect(x, -55, 9, 4, "#ffae42", 2)),
    ]),
    drawRect(60, -254, 310, 11, createVerticalGradient("#596070", TRIM), 5),
    drawCabinWindow(228, -218, 122, 68, hasLightsOn),
    drawCabinWindow(92, -208, 98, 38, hasLightsOn),
    drawGlass(
      "M378-213H426Q434-213 439-206L484-148V-136L378-148Z",
      410,
      false,
      drawCabInterior(384, -148),
    ),
    fillPath("M444-229L506-152l-10 1L438-225Z", "#35516e"),
    drawRect(466, -174, 17, 34, TRIM, 6),
    [328, 376].map((x) => drawRect(x, -133, 24, 7, TRIM, 3)),
    drawLadder(40, -270, 7),
    [126, 494].map((x) => drawWheel(x, 39, "alloy")),
  ];
}

export function drawPopTop({ body, accent, hasLightsOn }: Livery): Svg {
  const outline =
    "M14-34Q2-70 8-118Q12-172 34-190Q46-200 80-200H362Q398-199 410-184L440-128Q456-100 452-60Q450-40 440-34Z";
  const canvasPaint = hasLightsOn
    ? createHorizontalGradient("rgb(204,104,72)", "rgb(255,196,116)")
    : createHorizontalGradient(darkenColor(accent, 0.25), accent);
  return [
    fillPath("M84-200V-212L330-296L346-200Z", canvasPaint),
    strokePath("M168-238l4 38M318-288l10 88", "#17132e28", 2),
    fillPath("M216-214V-240L298-266l6 52Z", hasLightsOn ? "rgb(255,236,176)" : "#2f3a4ca0"),
    fillPath(
      "M62-202Q58-214 74-220L326-308Q346-313 350-298Z",
      createVerticalGradient("#fffaf0", "#cfc8ba"),
    ),
    strokePath("M350-200v-12h44l4 16M372-212v12", CHROME, 3),
    drawBodywork(outline, body, [
      drawRect(0, -204, 460, 85, "#f7f0df"),
      drawRect(0, -121, 460, 5, CHROME),
      drawRect(0, -116, 460, 5, "#17132e28"),
      drawRect(0, -102, 460, 12, createVerticalGradient("#ffffff00", "#ffffff28", "#ffffff00")),
      drawSeams("M196-40V-186H302V-40M312-88V-186H394L424-124V-50M30-189H404"),
      mapRange(6, (index) =>
        strokePath(`M${44 - index * 2.4} ${-172 + index * 8}h${18 + index * 2.4}`, "#4a4650", 2.6),
      ),
      [104, 352].map((x) => drawWheelArch(x, 34, lightenColor(body, 0.16))),
      drawRect(4, -96, 11, 30, createVerticalGradient("#ffae42", "#d8363f", "#d8363f"), 4),
    ]),
    drawCabinWindow(76, -178, 110, 48, hasLightsOn),
    drawCabinWindow(204, -178, 90, 48, hasLightsOn),
    drawGlass(
      "M328-178H384Q391-178 394-172L413-136Q415-130 408-130H328Q320-130 320-138V-170Q320-178 328-178Z",
      352,
      hasLightsOn,
      drawCabInterior(324, -124),
    ),
    strokePath("M386-177v46", CHROME, 2.5),
    fillPath("M411-181L438-130h-9L403-179Z", "#35516e"),
    strokePath("M420-122l8-20", CHROME, 2.5),
    drawEllipse(428, -149, 6, 10, CHROME),
    drawEllipse(450, -90, 7, 15, CHROME),
    drawEllipse(453, -90, 5, 12, "rgb(255,244,208)"),
    [276, 320].map((x) => drawRect(x, -108, 20, 5, CHROME, 2.5)),
    [-4, 404].map((x) => drawRect(x, -50, 60, 14, createVerticalGradient("#ffffff", "#a9afbb"), 7)),
    [104, 352].map((x) => drawWheel(x, 34, "classic")),
  ];
}

export function drawOffroadRig({ body, accent, hasLightsOn }: Livery): Svg {
  return [
    drawRect(30, -104, 490, 34, "#1b1d25"),
    drawRect(-14, -250, 34, 108, createHorizontalGradient("#16171e", "#3d414e", "#16171e"), 12),
    fillPath("M70-316l150-22l1 6l-150 22ZM206-334h4v26h-4Z", "#27407a"),
    drawBodywork("M16-140V-292L36-312H332L352-292V-106H56Z", body, [
      fillPath("M16-140L96-196l30 24l52-40l70 56l30-18l74 46V-100H16Z", accent),
      strokePath("M16-140V-292L36-312H332L352-292V-106H56Z", TRIM, 10),
      drawSeams(
        formatRoundedRect(262, -286, 68, 168, 10) + formatRoundedRect(176, -152, 66, 34, 5),
      ),
    ]),
    drawCabinWindow(52, -276, 104, 52, hasLightsOn),
    drawCabinWindow(176, -276, 66, 52, hasLightsOn),
    drawGlass(formatRoundedRect(279, -270, 34, 34, 17), 250, hasLightsOn),
    drawRect(268, -204, 7, 20, TRIM, 3),
    drawRoofRack(362, -254, 112),
    drawRect(372, -300, 52, 27, accent, 4),
    strokePath("M384-300v27M412-300v27", TRIM, 3),
    drawEllipse(470, -284, 7, 11, "rgb(255,226,150)"),
    drawBodywork(
      "M362-92V-242Q362-254 374-254H458Q470-254 474-242L492-182L548-162Q560-157 560-144V-92Z",
      body,
      [
        drawSeams("M374-104V-244H460L482-180V-140"),
        drawRect(360, -166, 130, 6, "#ffffff30"),
        strokePath("M510-158l30 9M510-150l30 9", TRIM, 2.5),
        drawWheelArch(466, 58),
      ],
    ),
    drawGlass("M384-236H454L471-182H384Z", 396, false, drawCabInterior(386, -180)),
    strokePath("M500-170L480-256q0-10 14-10", TRIM, 9),
    drawRect(380, -156, 22, 6, TRIM, 3),
    drawRect(532, -106, 44, 24, TRIM, 5),
    strokePath("M570-104V-150q0-14-14-16", TRIM, 5),
    drawRect(216, -98, 100, 46, createVerticalGradient("#c9cfda", "#666d7c"), 10),
    strokePath("M236-97v44M296-97v44M366-90v34h32v-34", TRIM, 4),
    strokePath("M62-92l22-30h96l22 30", TRIM, 11),
    [132, 466].map((x) => drawWheel(x, 56, "offroad")),
  ];
}

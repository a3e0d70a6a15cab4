import { drawAisle, drawBedView, drawInsulatedShell } from "../interiors/cabins";
import {
  drawBatteryBay,
  drawElectricalBoard,
  drawFusePanel,
  drawSwitchPanel,
} from "../interiors/electrics";
import {
  drawDetectorWall,
  drawFilterBay,
  drawHeaterBay,
  drawSafeBay,
  drawWallLayers,
  drawWaterSystem,
} from "../interiors/installations";
import { drawGalley, drawHobCloseup, drawSinkCabinet } from "../interiors/kitchens";
import {
  drawBedNook,
  drawCeilingFan,
  drawDinette,
  drawStoveCorner,
  drawWetWindow,
  drawWindowCover,
} from "../interiors/rooms";
import { DECORS } from "../interiors/surfaces";
import { drawDieselHeater } from "../products/appliances";
import { drawOnTable } from "../products/backdrops";
import { drawBeachFromAbove, drawClearingFromAbove } from "../vehicles/aerial";
import {
  drawLockedDoors,
  drawOutdoorShower,
  drawPortableSolar,
  drawRoofSolar,
  drawRoofVent,
  drawSlideOutKitchen,
  drawSteeringLock,
  drawWinterCamp,
} from "../vehicles/closeups";
import { defineImage, type Illustration } from "./illustration";

export const BUILD_IMAGES: Record<string, Illustration> = {
  "kitchen-galley": defineImage("lake", "day", drawGalley, DECORS.sage),
  "kitchen-galley-navy": defineImage("coast", "sunset", drawGalley, DECORS.navy),
  "kitchen-hob": defineImage("pass", "dawn", drawHobCloseup, DECORS.navy),
  "kitchen-aisle": defineImage("beach", "day", drawAisle, DECORS.clay),
  "kitchen-slide-out": defineImage("coast", "golden", drawSlideOutKitchen, [
    "poptop",
    "#4f9fb0",
    "#e8a060",
  ]),
  "heating-stove": defineImage("snow", "night", drawStoveCorner, DECORS.cabin),
  "heating-diesel": defineImage("snow", "day", drawHeaterBay, DECORS.navy),
  "heating-service": defineImage("snow", "dawn", drawOnTable, drawDieselHeater("#aab1be")),
  "heating-winter": defineImage("snow", "dusk", drawWinterCamp, ["caravan", "#d8584f", "#3f7f7a"]),
  "solar-tilt": defineImage("pass", "day", drawRoofSolar, ["panel", "#e9ecef", "#f08a3c"]),
  "solar-beach": defineImage("beach", "day", drawBeachFromAbove, "#f4f1e8"),
  "solar-clearing": defineImage("forest", "day", drawClearingFromAbove, "#5f9fb8"),
  "solar-portable": defineImage("badlands", "golden", drawPortableSolar, [
    "poptop",
    "#5fa87f",
    "#f2c14e",
  ]),
  "ventilation-ceiling": defineImage("lake", "day", drawCeilingFan, DECORS.cabin, "#f7f5ef"),
  "ventilation-ceiling-night": defineImage("lake", "dusk", drawCeilingFan, DECORS.plum, "#3d414e"),
  "ventilation-roof": defineImage("beach", "sunset", drawRoofVent, ["panel", "#8fb4c9", "#f6d06a"]),
  "ventilation-window": defineImage("forest", "morning", drawWetWindow, DECORS.clay),
  "sleeping-view": defineImage("lake", "sunset", drawBedView, DECORS.sage),
  "sleeping-view-coast": defineImage("coast", "day", drawBedView, DECORS.navy),
  "sleeping-nook": defineImage("fjord", "aurora", drawBedNook, DECORS.plum),
  "sleeping-nook-cabin": defineImage("autumn", "golden", drawBedNook, DECORS.cabin),
  "sleeping-dinette": defineImage("lavender", "golden", drawDinette, DECORS.clay, "dining"),
  "security-lock": defineImage("harbour", "golden", drawLockedDoors, "#3f7f9a"),
  "security-steering": defineImage("harbour", "dusk", drawSteeringLock),
  "security-safe": defineImage("lake", "day", drawSafeBay, DECORS.cabin),
  "security-detectors": defineImage("forest", "night", drawDetectorWall, DECORS.navy),
  "electrical-board": defineImage("lake", "day", drawElectricalBoard, DECORS.plum),
  "electrical-battery": defineImage("lake", "day", drawBatteryBay, DECORS.navy),
  "electrical-fuses": defineImage("lake", "day", drawFusePanel, DECORS.clay),
  "electrical-switches": defineImage("vineyard", "golden", drawSwitchPanel, DECORS.sage),
  "water-tank": defineImage("lake", "day", drawWaterSystem, DECORS.sage),
  "water-filters": defineImage("lake", "day", drawFilterBay, DECORS.navy),
  "water-sink": defineImage("polder", "day", drawSinkCabinet, DECORS.clay),
  "water-shower": defineImage("beach", "day", drawOutdoorShower, ["panel", "#e0a83f", "#e8584f"]),
  "insulation-foam": defineImage("forest", "day", drawInsulatedShell, "#3a3f4c", "#8fc4e0"),
  "insulation-cork": defineImage("lake", "morning", drawInsulatedShell, "#b9783f", "#9fd0b8"),
  "insulation-layers": defineImage("pass", "morning", drawWallLayers, DECORS.cabin),
  "insulation-cover": defineImage("snow", "dawn", drawWindowCover, DECORS.clay),
  "other-desk": defineImage("harbour", "day", drawDinette, DECORS.navy, "desk"),
  "other-aisle": defineImage("pass", "golden", drawAisle, DECORS.sage),
  "other-aisle-night": defineImage("lake", "dusk", drawAisle, DECORS.navy),
};

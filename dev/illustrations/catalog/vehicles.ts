import { drawVehiclePortrait } from "../landscape";
import { defineImage, type Illustration } from "./illustration";

export const VEHICLE_IMAGES: Record<string, Illustration> = {
  "van-panel-lake": defineImage("lake", "day", drawVehiclePortrait, [
    "panel",
    "#e9ecef",
    "#f08a3c",
    "canoe",
  ]),
  "van-panel-forest": defineImage("forest", "morning", drawVehiclePortrait, [
    "panel",
    "#d9a441",
    "#2f6f6a",
    "box",
  ]),
  "van-panel-coast": defineImage("coast", "sunset", drawVehiclePortrait, [
    "panel",
    "#8fb4c9",
    "#f6d06a",
    "surfboard",
  ]),
  "van-panel-pass": defineImage("pass", "dawn", drawVehiclePortrait, [
    "panel",
    "#5f7f6a",
    "#f2c14e",
  ]),
  "van-panel-fjord": defineImage("fjord", "day", drawVehiclePortrait, [
    "panel",
    "#c8453f",
    "#f7f0df",
    "canoe",
  ]),
  "van-panel-beach": defineImage("beach", "golden", drawVehiclePortrait, [
    "panel",
    "#3f6f9f",
    "#ff8a6a",
    "surfboard",
  ]),
  "van-panel-snow": defineImage("snow", "aurora", drawVehiclePortrait, [
    "panel",
    "#dfe3ea",
    "#e8684a",
    "box",
  ]),
  "van-panel-viaduct": defineImage("viaduct", "golden", drawVehiclePortrait, [
    "panel",
    "#6a7280",
    "#4fd0c0",
  ]),
  "van-poptop-beach": defineImage("beach", "day", drawVehiclePortrait, [
    "poptop",
    "#f07f3c",
    "#f2c14e",
  ]),
  "van-poptop-lavender": defineImage("lavender", "golden", drawVehiclePortrait, [
    "poptop",
    "#4fb0a8",
    "#e8a060",
  ]),
  "van-poptop-lake": defineImage("lake", "night", drawVehiclePortrait, [
    "poptop",
    "#e0b040",
    "#e8a060",
  ]),
  "van-poptop-coast": defineImage("coast", "morning", drawVehiclePortrait, [
    "poptop",
    "#d8484a",
    "#e8cfa0",
  ]),
  "van-poptop-harbour": defineImage("harbour", "dawn", drawVehiclePortrait, [
    "poptop",
    "#6f9fd8",
    "#f0a080",
  ]),
  "van-motorhome-vineyard": defineImage("vineyard", "day", drawVehiclePortrait, [
    "motorhome",
    "#f7f5ef",
    "#3f6fa8",
  ]),
  "van-motorhome-fjord": defineImage("fjord", "dusk", drawVehiclePortrait, [
    "motorhome",
    "#f7f5ef",
    "#8a93a5",
  ]),
  "van-motorhome-autumn": defineImage("autumn", "morning", drawVehiclePortrait, [
    "motorhome",
    "#f3e8cf",
    "#a8503a",
  ]),
  "van-motorhome-harbour": defineImage("harbour", "golden", drawVehiclePortrait, [
    "motorhome",
    "#f7f5ef",
    "#2f8a84",
  ]),
  "van-caravan-polder": defineImage("polder", "day", drawVehiclePortrait, [
    "caravan",
    "#6fc4bc",
    "#e8585a",
  ]),
  "van-caravan-autumn": defineImage("autumn", "dawn", drawVehiclePortrait, [
    "caravan",
    "#d8584f",
    "#3f7f7a",
  ]),
  "van-caravan-forest": defineImage("forest", "dusk", drawVehiclePortrait, [
    "caravan",
    "#f0c04f",
    "#e8684a",
  ]),
  "van-caravan-lavender": defineImage("lavender", "morning", drawVehiclePortrait, [
    "caravan",
    "#7fa8dc",
    "#f2b84f",
  ]),
  "van-caravan-coast": defineImage("coast", "day", drawVehiclePortrait, [
    "caravan",
    "#f08a3c",
    "#2f8088",
  ]),
  "van-caravan-pass": defineImage("pass", "golden", drawVehiclePortrait, [
    "caravan",
    "#3f7f5a",
    "#d8584a",
  ]),
  "van-motorhome-polder": defineImage("polder", "dawn", drawVehiclePortrait, [
    "motorhome",
    "#f7f0df",
    "#d9902f",
  ]),
  "van-offroad-badlands": defineImage("badlands", "golden", drawVehiclePortrait, [
    "offroad",
    "#dfe0d8",
    "#3f5f6a",
  ]),
  "van-offroad-pass": defineImage("pass", "day", drawVehiclePortrait, [
    "offroad",
    "#e08a32",
    "#3a4050",
  ]),
  "van-offroad-snow": defineImage("snow", "dawn", drawVehiclePortrait, [
    "offroad",
    "#6f8460",
    "#e8dcc0",
  ]),
  "van-offroad-desert-night": defineImage("badlands", "night", drawVehiclePortrait, [
    "offroad",
    "#d9c08f",
    "#a8583a",
  ]),
};

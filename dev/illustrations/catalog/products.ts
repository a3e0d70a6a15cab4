import { moveSvg } from "../core/effects";
import { drawDieselHeater, drawFridge, drawRoofFan, drawWoodStove } from "../products/appliances";
import { drawOnGround, drawOnTable, drawOnWorkbench } from "../products/backdrops";
import {
  drawBattery,
  drawChargeController,
  drawFuseBox,
  drawInverter,
  drawPowerStation,
  drawTiltedSolarPanel,
} from "../products/electrical";
import {
  drawBicycle,
  drawChairSet,
  drawCoolBox,
  drawHammock,
  drawJerrycan,
  drawKettleGrill,
  drawLantern,
  drawPaddleBoards,
  drawRecoveryBoards,
  drawTent,
} from "../products/gear";
import { drawHingedWindow, drawSwivelSeat, drawWheelSet } from "../products/hardware";
import { drawCoffeeSet, drawDutchOven } from "../products/tableware";
import { drawWaterPump, drawWaterTank } from "../products/water";
import { defineImage, type Illustration } from "./illustration";

export const PRODUCT_IMAGES: Record<string, Illustration> = {
  "part-battery": defineImage("lake", "day", drawOnWorkbench, drawBattery("#2f7fd0"), "#e8b04f"),
  "part-inverter": defineImage("lake", "day", drawOnWorkbench, drawInverter("#d8584a"), "#6fa8b0"),
  "part-controller": defineImage(
    "lake",
    "day",
    drawOnWorkbench,
    drawChargeController("#2f7fd0"),
    "#e08f70",
  ),
  "part-solar": defineImage("pass", "day", drawOnGround, drawTiltedSolarPanel(8, 6)),
  "part-fan": defineImage("lake", "day", drawOnWorkbench, drawRoofFan(), "#5f94d0"),
  "part-heater": defineImage(
    "lake",
    "day",
    drawOnWorkbench,
    drawDieselHeater("#d8484a"),
    "#7fa88a",
  ),
  "part-tank": defineImage("lake", "day", drawOnWorkbench, drawWaterTank(), "#9a80d0"),
  "part-pump": defineImage(
    "lake",
    "day",
    drawOnWorkbench,
    moveSvg(16, 0, 1.15, drawWaterPump()),
    "#5fb0a8",
  ),
  "part-fridge": defineImage("lake", "day", drawOnWorkbench, drawFridge("#5fb8b0"), "#e89a8a"),
  "part-window": defineImage("lake", "day", drawOnWorkbench, drawHingedWindow(), "#d9a05f"),
  "part-wheels": defineImage("badlands", "golden", drawOnGround, drawWheelSet()),
  "part-seat": defineImage("lake", "day", drawOnWorkbench, drawSwivelSeat("#a8623a"), "#6f8fb8"),
  "part-stove": defineImage("lake", "day", drawOnWorkbench, drawWoodStove(150), "#8fa8a0"),
  "part-fuses": defineImage(
    "lake",
    "day",
    drawOnWorkbench,
    moveSvg(0, 0, 1.25, drawFuseBox()),
    "#b08ad0",
  ),
  "gear-chairs": defineImage("beach", "morning", drawOnGround, drawChairSet()),
  "gear-lantern": defineImage("forest", "dusk", drawOnTable, drawLantern("#d8484a")),
  "gear-power-station": defineImage("pass", "morning", drawOnTable, drawPowerStation()),
  "gear-coffee": defineImage("lake", "dawn", drawOnTable, drawCoffeeSet()),
  "gear-boards": defineImage("beach", "day", drawOnGround, drawPaddleBoards()),
  "gear-bicycle": defineImage("viaduct", "morning", drawOnGround, drawBicycle("#e8583f")),
  "gear-cool-box": defineImage("coast", "day", drawOnTable, drawCoolBox("#f0803c")),
  "gear-jerrycan": defineImage("fjord", "day", drawOnTable, drawJerrycan("#3f7fd0")),
  "gear-recovery-boards": defineImage("snow", "day", drawOnGround, drawRecoveryBoards()),
  "gear-tent": defineImage("lake", "sunset", drawOnGround, drawTent("#3f9a94")),
  "gear-grill": defineImage("harbour", "golden", drawOnTable, drawKettleGrill("#2f7f6a")),
  "gear-hammock": defineImage("forest", "morning", drawOnGround, drawHammock()),
  "gear-dutch-oven": defineImage("autumn", "dawn", drawOnGround, drawDutchOven()),
};

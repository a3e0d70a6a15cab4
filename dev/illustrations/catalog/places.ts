import { drawCampsite } from "../landscape";
import type { Vehicle } from "../vehicles";
import { defineImage, type Illustration } from "./illustration";

const WHITE_VAN: Vehicle = ["panel", "#f2f2ee", "#f08a3c"];
const RED_POP_TOP: Vehicle = ["poptop", "#e8684a", "#f2c14e"];
const MOTORHOME: Vehicle = ["motorhome", "#f7f5ef", "#c8553f"];
const YELLOW_POP_TOP: Vehicle = ["poptop", "#f0b83f", "#e8785a"];
const OCHRE_VAN: Vehicle = ["panel", "#e0a83f", "#3f8f9a"];
const CARAVAN: Vehicle = ["caravan", "#5fb8b0", "#f0785a"];
const TRUCK: Vehicle = ["offroad", "#e8e2d0", "#d8683a"];

export const PLACE_IMAGES: Record<string, Illustration> = {
  "place-lake-golden": defineImage("lake", "golden", drawCampsite, WHITE_VAN),
  "place-lake-dawn": defineImage("lake", "dawn", drawCampsite, RED_POP_TOP),
  "place-lake-dusk": defineImage("lake", "dusk", drawCampsite, MOTORHOME),
  "place-lake-morning": defineImage("lake", "morning", drawCampsite, YELLOW_POP_TOP),
  "place-pass-morning": defineImage("pass", "morning", drawCampsite, OCHRE_VAN),
  "place-pass-sunset": defineImage("pass", "sunset", drawCampsite, CARAVAN),
  "place-pass-night": defineImage("pass", "night", drawCampsite, TRUCK),
  "place-forest-golden": defineImage("forest", "golden", drawCampsite, WHITE_VAN),
  "place-forest-day": defineImage("forest", "day", drawCampsite, RED_POP_TOP),
  "place-forest-night": defineImage("forest", "night", drawCampsite, MOTORHOME),
  "place-viaduct-day": defineImage("viaduct", "day", drawCampsite, YELLOW_POP_TOP),
  "place-viaduct-dawn": defineImage("viaduct", "dawn", drawCampsite, OCHRE_VAN),
  "place-snow-day": defineImage("snow", "day", drawCampsite, CARAVAN),
  "place-fjord-aurora": defineImage("fjord", "aurora", drawCampsite, TRUCK),
  "place-fjord-morning": defineImage("fjord", "morning", drawCampsite, WHITE_VAN),
  "place-coast-day": defineImage("coast", "day", drawCampsite, RED_POP_TOP),
  "place-coast-dusk": defineImage("coast", "dusk", drawCampsite, MOTORHOME),
  "place-beach-sunset": defineImage("beach", "sunset", drawCampsite, YELLOW_POP_TOP),
  "place-beach-morning": defineImage("beach", "morning", drawCampsite, OCHRE_VAN),
  "place-harbour-day": defineImage("harbour", "day", drawCampsite, CARAVAN),
  "place-harbour-dusk": defineImage("harbour", "dusk", drawCampsite, TRUCK),
  "place-vineyard-golden": defineImage("vineyard", "golden", drawCampsite, WHITE_VAN),
  "place-lavender-dawn": defineImage("lavender", "dawn", drawCampsite, RED_POP_TOP),
  "place-autumn-golden": defineImage("autumn", "golden", drawCampsite, MOTORHOME),
  "place-polder-dawn": defineImage("polder", "dawn", drawCampsite, YELLOW_POP_TOP),
  "place-badlands-sunset": defineImage("badlands", "sunset", drawCampsite, OCHRE_VAN),
};

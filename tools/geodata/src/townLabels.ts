import type { Position } from "geojson";

import { PointIndex } from "./pointIndex";
import { MAX_ZOOM, type TileFeature } from "./tileArchive";
import type { Town } from "./towns";

/** The smallest population of each rank; smaller towns take the next rank. */
const RANK_POPULATIONS = [1_000_000, 300_000, 100_000, 30_000, 10_000, 3_000];
/** The smallest population that is labelled at each zoom below the maximum. */
const ZOOM_POPULATIONS = [Infinity, Infinity, Infinity, 300_000, 40_000, 5_000, 1_000, 0, 0];
const CAPITAL_WEIGHT = 3;
const DISTRICT_WEIGHT = 0.05;
const LABEL_SPACING_PIXELS = 48;
const EQUATOR_KM_PER_PIXEL = 40_075 / 512;

interface Label {
  town: Town;
  position: Position;
  weightedPopulation: number;
}

/**
 * A town is labelled from the zoom at which no larger town is close to it on screen,
 * so that northern Norway is as evenly labelled as the Ruhr.
 */
export function buildTownLabels(towns: Town[]): TileFeature[] {
  const labels = towns.map((town) => ({
    town,
    position: [town.lon, town.lat],
    weightedPopulation: weighPopulation(town),
  }));
  const index = new PointIndex(labels);
  return labels.map((label) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: label.position },
    properties: {
      name: label.town.name,
      rank: RANK_POPULATIONS.filter((minimum) => label.weightedPopulation < minimum).length,
      population: label.town.population,
      minzoom: findMinZoom(label, index),
    },
  }));
}

function weighPopulation({ population, isCapital, isDistrict }: Town): number {
  if (isDistrict) {
    return population * DISTRICT_WEIGHT;
  }
  return isCapital ? population * CAPITAL_WEIGHT : population;
}

function findMinZoom(label: Label, index: PointIndex<Label>): number {
  const kmPerPixel = EQUATOR_KM_PER_PIXEL * Math.cos((label.town.lat * Math.PI) / 180);
  const isLarger = (other: Label): boolean => other.weightedPopulation > label.weightedPopulation;
  for (let zoom = MAX_ZOOM - 1; ; zoom--) {
    const spacingKm = (LABEL_SPACING_PIXELS * kmPerPixel) / 2 ** zoom;
    if (
      label.weightedPopulation < ZOOM_POPULATIONS[zoom] ||
      index.findNeighbors(label.position, spacingKm, isLarger).length > 0
    ) {
      return zoom + 1;
    }
  }
}

interface LayerSelection {
  id: string;
  source: string;
  "source-layer": string;
}

/** Returns a function that selects a layer of the vector `source`, with an id unique to that source. */
export function createLayerSelector(
  source: string,
): (sourceLayer: string, id?: string) => LayerSelection {
  return (sourceLayer, id = sourceLayer) => ({
    id: `${source}-${id}`,
    source,
    "source-layer": sourceLayer,
  });
}

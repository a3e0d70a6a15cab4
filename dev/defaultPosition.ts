/** Annecy, where the demo places are dense. */
export const DEFAULT_POSITION = { lat: 45.8992, lon: 6.1294 };

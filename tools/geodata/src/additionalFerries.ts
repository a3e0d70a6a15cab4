import type { Position } from "geojson";

/** Approximate courses of the car ferries to islands that Natural Earth leaves unconnected. */
// prettier-ignore
export const ADDITIONAL_FERRIES: Record<string, Position[]> = {
  "Huelva–Las Palmas": [[-6.93, 37.2], [-6.9, 36.9], [-14.2, 29.6], [-15.42, 28.14]],
  "Las Palmas–Santa Cruz": [[-15.42, 28.14], [-15.36, 28.17], [-15.42, 28.23], [-16.24, 28.47]],
  "Hirtshals–Tórshavn": [[9.96, 57.59], [6.5, 57.7], [-1.4, 59.7], [-6.65, 61.93], [-6.77, 62.01]],
  "Alcúdia–Ciutadella": [[3.13, 39.84], [3.25, 39.83], [3.83, 39.99]],
  "Igoumenitsa–Corfu": [[20.26, 39.49], [20.12, 39.5], [19.95, 39.64], [19.9, 39.63]],
  "Portsmouth–Fishbourne": [[-1.1, 50.79], [-1.21, 50.73]],
  "Saint-Malo–Saint Helier": [[-2.03, 48.64], [-2.35, 48.98], [-2.12, 49.18]],
  "Ċirkewwa–Mġarr": [[14.33, 35.99], [14.3, 36.02]],
  "Helsingør–Helsingborg": [[12.62, 56.03], [12.69, 56.04]],
  "Piraeus–Kos": [[23.62, 37.94], [23.85, 37.55], [24.6, 37.26], [25.6, 37.26], [26.9, 36.88], [27.29, 36.9]],
  "Kos–Rhodes": [[27.29, 36.9], [27.4, 36.88], [27.3, 36.62], [28.22, 36.45]],
};

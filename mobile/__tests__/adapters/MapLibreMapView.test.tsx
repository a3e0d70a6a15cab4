import { fireEvent, renderAsync, screen } from "@testing-library/react-native";

import { installMapAssets } from "@/adapters/map/mapAssets";
import { MapLibreMapView } from "@/adapters/map/MapLibreMapView";
import type { MapViewProps } from "@/lib/geo/mapView";

const mockCamera = { easeTo: jest.fn(), jumpTo: jest.fn() };

jest.mock("@/adapters/map/mapAssets", () => ({
  installMapAssets: jest.fn(async () => ({
    archiveUrl: "file:///map/europe.pmtiles",
    glyphsUrl: "file:///map/glyphs",
  })),
}));
jest.mock("@maplibre/maplibre-react-native", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    Map: (props: object) => <View testID="native-map" {...props} />,
    GeoJSONSource: (props: { id: string }) => <View testID={props.id} {...props} />,
    Camera: ({ ref }: { ref: unknown }) => useImperativeHandle(ref, () => mockCamera),
    Images: () => null,
    Layer: () => null,
  };
});

const MOVED_CAMERA = { center: { lat: 48, lon: 2 }, zoom: 11, durationMs: 500 };

async function renderMap() {
  const props = {
    appearance: { colorScheme: "dark", language: "en" },
    camera: { center: { lat: 46, lon: 6 }, zoom: 9, durationMs: 0 },
    markers: [
      { kind: "pin", id: "far", icon: "park", lat: 46.01, lon: 6 },
      { kind: "pin", id: "near", icon: "sleep", lat: 46.001, lon: 6 },
      { kind: "device", id: "device", lat: 46, lon: 6 },
    ],
    lines: [],
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onCameraChange: jest.fn(),
    onError: jest.fn(),
  } satisfies MapViewProps;
  await renderAsync(<MapLibreMapView {...props} />);
  return props;
}

function emitNativeEvent(testID: string, name: string, nativeEvent: object = {}) {
  const stopPropagation = jest.fn();
  fireEvent(screen.getByTestId(testID), name, { nativeEvent, stopPropagation });
  return stopPropagation;
}

beforeEach(() => jest.clearAllMocks());

// First, because a successful installation is kept for the life of the module.
test("reports a failed installation", async () => {
  jest.mocked(installMapAssets).mockRejectedValueOnce(new Error("ENOSPC"));

  const { onError } = await renderMap();

  expect(onError).toHaveBeenCalledWith(new Error("ENOSPC"));
});

test("draws the installed archive", async () => {
  await renderMap();

  expect(screen.getByTestId("native-map").props.mapStyle.sources.atlas.url).toBe(
    "pmtiles://file:///map/europe.pmtiles",
  );
});

test("does not move the camera before the style has loaded", async () => {
  const props = await renderMap();

  await screen.rerenderAsync(<MapLibreMapView {...props} camera={MOVED_CAMERA} />);

  expect(mockCamera.easeTo).not.toHaveBeenCalled();
});

test("applies a deferred camera move once the style has loaded", async () => {
  const props = await renderMap();
  await screen.rerenderAsync(<MapLibreMapView {...props} camera={MOVED_CAMERA} />);

  emitNativeEvent("native-map", "didFinishLoadingStyle");

  expect(mockCamera.easeTo.mock.calls).toEqual([[{ center: [2, 48], zoom: 11, duration: 500 }]]);
});

test("reports the camera only after the style has loaded", async () => {
  const { onCameraChange } = await renderMap();

  emitNativeEvent("native-map", "regionDidChange", { center: [0, 0], zoom: 0 });
  emitNativeEvent("native-map", "didFinishLoadingStyle");
  emitNativeEvent("native-map", "regionDidChange", { center: [2, 48], zoom: 7 });

  expect(onCameraChange.mock.calls).toEqual([[{ center: { lat: 48, lon: 2 }, zoom: 7 }]]);
});

test("reports a tap on the map as a position", async () => {
  const { onPress } = await renderMap();

  emitNativeEvent("native-map", "press", { lngLat: [2, 48] });

  expect(onPress).toHaveBeenCalledWith({ lat: 48, lon: 2 });
});

test("reports a tap on overlapping markers as the nearest pin", async () => {
  const { onMarkerPress } = await renderMap();
  const { features } = screen.getByTestId("markers").props.data;

  emitNativeEvent("markers", "press", { lngLat: [6, 46], features });

  expect(onMarkerPress.mock.calls).toEqual([["near"]]);
});

test("stops a tap on a marker from propagating to the map", async () => {
  await renderMap();
  const { features } = screen.getByTestId("markers").props.data;

  const stopPropagation = emitNativeEvent("markers", "press", { lngLat: [6, 46], features });

  expect(stopPropagation).toHaveBeenCalled();
});

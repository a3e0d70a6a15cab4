import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

import { setFontScale } from "../setFontScale";

declare const nodeFetch: typeof fetch;

globalThis.fetch = nodeFetch;
// React Native's preset reports a font scale of 2.
beforeEach(() => setFontScale(1));
setUpTests();
configure({ asyncUtilTimeout: 60_000 });

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders no rows until it has measured a viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

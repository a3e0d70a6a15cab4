import { FakeMapView } from "@dev/map/FakeMapView";
import { renderAsync } from "@testing-library/react-native";

import { createApp } from "@/App";
import type { AppServices } from "@/lib/services";

/** Starts the whole app. Unmounting it and calling this again with `services` is a restart. */
export function renderApp(services: AppServices) {
  const App = createApp({ ...services, MapView: FakeMapView });
  return renderAsync(<App />);
}

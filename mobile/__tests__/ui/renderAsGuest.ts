import type { ReactElement } from "react";

import { createDevice } from "../support/createDevice";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

export async function renderAsGuest(element: ReactElement) {
  await renderScreen(element, createDevice(await startStubServer()));
}

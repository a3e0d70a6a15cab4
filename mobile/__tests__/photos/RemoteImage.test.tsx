import { addMediaRoutes } from "@dev/stubServer/mediaRoutes";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { RemoteImage } from "@/components/media/RemoteImage";

import { createDevice } from "../support/createDevice";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

const CACHED_SOURCE = [{ uri: "file:///documents/photo-cache/kitchen-card.jpg" }];

async function setUpImage() {
  const server = await startStubServer();
  addMediaRoutes(server);
  const device = createDevice(server, server.accounts.addAccount());
  const renderImage = () =>
    renderScreen(<RemoteImage mediaKey="kitchen" size="card" label="Kitchen" />, device);
  return { server, device, renderImage };
}

function waitForCachedSource() {
  return waitFor(() =>
    expect(screen.getByLabelText("Kitchen")).toHaveProp("source", CACHED_SOURCE),
  );
}

test("a photo is requested with the session, which hidden content needs", async () => {
  const { server, renderImage } = await setUpImage();

  await renderImage();
  await waitForCachedSource();

  expect(server.listRequests("GET /media/:key")[0].account).toBeDefined();
});

test("an offline cold start shows a cached photo in its first render", async () => {
  const { server, device, renderImage } = await setUpImage();
  await renderImage();
  await waitForCachedSource();
  await screen.unmountAsync();
  server.mode = "unreachable";
  device.network.emit(false);

  await renderImage();

  expect(screen.getByLabelText("Kitchen")).toHaveProp("source", CACHED_SOURCE);
});

test("a photo that is missing offline loads when the connection returns", async () => {
  const { server, device, renderImage } = await setUpImage();
  server.mode = "unreachable";
  device.network.emit(false);
  await renderImage();

  server.mode = "online";
  await act(async () => device.network.emit(true));

  await waitForCachedSource();
});

test("a file that fails to decode leaves the cache", async () => {
  const { device, renderImage } = await setUpImage();
  await renderImage();
  await waitForCachedSource();

  await fireEventAsync(screen.getByLabelText("Kitchen"), "error", {
    nativeEvent: { error: "Corrupt" },
  });

  expect(device.files.textByPath.size).toBe(0);
});

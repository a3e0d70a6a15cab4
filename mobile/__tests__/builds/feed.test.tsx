import { addBuildRoutes, createStubBuild } from "@dev/stubServer/buildRoutes";
import { fireEventAsync, screen } from "@testing-library/react-native";

import { enterText, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { setUpOwnBuild } from "./setUpOwnBuild";

test("loads on Retry after a failure", async () => {
  const { server, build, device } = await setUpOwnBuild();
  server.failNextRequest("GET /builds", 429);
  await renderApp(device);

  await pressButton("Retry");

  expect(await screen.findByText(build.title)).toBeOnTheScreen();
});

test("mounts a bounded number of cards while scrolling through 1,000", async () => {
  const { server, device } = await setUpOwnBuild();
  addBuildRoutes(
    server,
    Array.from({ length: 1000 }, (_, index) => createStubBuild({ title: `Post ${index}` })),
  );
  await renderApp(device);
  const firstCard = await screen.findByText("Post 0");

  await fireEventAsync.scroll(firstCard, { nativeEvent: { contentOffset: { x: 0, y: 90_000 } } });

  await screen.findAllByText(/^Post \d{3}$/);
  expect(screen.getAllByText(/^Post \d+$/).length).toBeLessThan(40);
});

test("empties the search field on Clear filters", async () => {
  const { build, device } = await setUpOwnBuild();
  await renderApp(device);
  await enterText("Search builds", "jacuzzi");

  await pressButton("Clear filters");

  expect(await screen.findByText(build.title)).toBeOnTheScreen();
  expect(screen.getByLabelText("Search builds")).toHaveDisplayValue("");
});

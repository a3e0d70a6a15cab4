import { addStubAnswer } from "@dev/stubServer/buildRoutes";
import { screen } from "@testing-library/react-native";

import { enterText, pressButton } from "../support/interactions";
import { prepareDisconnect } from "../support/prepareDisconnect";
import { renderApp } from "../support/renderApp";
import { setUpOwnBuild } from "./setUpOwnBuild";

test("shows the card's data before the response", async () => {
  const { server, build, device } = await setUpOwnBuild();
  server.addRoute("GET /builds/:id", () => new Promise(() => {}));
  await renderApp(device);

  await pressButton(build.title);

  expect(screen.getByRole("heading", { name: build.title })).toBeOnTheScreen();
});

test("says that a deleted post is gone, although its card is cached", async () => {
  const { server, build, device } = await setUpOwnBuild();
  server.failNextRequest("GET /builds/:id", 404);
  await renderApp(device);

  await pressButton(build.title);

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("loads the next page of answers at the end of the list", async () => {
  const { server, build, device } = await setUpOwnBuild();
  const laterAnswer = { ...addStubAnswer(build), id: "later", body: "From the second page" };
  build.answers.nextCursor = "page2";
  server.addRoute("GET /builds/:id/answers", () => ({ items: [laterAnswer], nextCursor: null }));
  await renderApp(device);

  await pressButton(build.title);

  expect(await screen.findByText(laterAnswer.body)).toBeOnTheScreen();
});

test("resends a failed answer with the same id and text", async () => {
  const { server, build, device } = await setUpOwnBuild();
  server.failNextRequest("POST /answers", 500);
  await renderApp(device);
  await pressButton(build.title);
  await enterText("Your answer", "Use 20 A.");
  await pressButton("Send answer");
  await screen.findByText(/went wrong on our side/);

  await pressButton("Send answer");

  await screen.findByRole("heading", { name: "1 answer" });
  const [firstRequest, secondRequest] = server.listRequests("POST /answers");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

describe("after going offline with a typed answer", () => {
  beforeEach(async () => {
    const { build, device } = await setUpOwnBuild();
    const disconnect = prepareDisconnect(device);
    await renderApp(device);
    await pressButton(build.title);
    await enterText("Your answer", "Use 20 A.");
    await disconnect();
  });

  test("sending is disabled", () => {
    expect(screen.getByRole("button", { name: "Send answer" })).toBeDisabled();
  });

  test("the field keeps the answer", () => {
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Use 20 A.");
  });
});

test("shares the address of the preview page", async () => {
  const { server, build, device } = await setUpOwnBuild();
  await renderApp(device);
  await pressButton(build.title);

  await pressButton("Share");

  expect(device.sharing.sharedLinks).toEqual([
    { title: build.title, url: `${server.url}/share/builds/${build.id}` },
  ]);
});

test("deletes the post after a confirmation", async () => {
  const { build, device } = await setUpOwnBuild();
  await renderApp(device);
  await pressButton(build.title);
  await pressButton("More options");
  await pressButton("Delete");
  await screen.findByText("Delete this post?");

  await pressButton("Delete");

  expect(await screen.findByText("No builds yet")).toBeOnTheScreen();
});

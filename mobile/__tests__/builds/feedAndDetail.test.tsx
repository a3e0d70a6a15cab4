import { addBuildRoutes, addStubAnswer, createStubBuild } from "@dev/stubServer/buildRoutes";
import { fireEventAsync, screen } from "@testing-library/react-native";

import { createDevice } from "../support/createDevice";
import { enterText } from "../support/enterText";
import { pressButton } from "../support/interactions";
import { prepareDisconnect } from "../support/prepareDisconnect";
import { renderApp } from "../support/renderApp";
import { startStubServer } from "../support/stubServer";

async function createFixture() {
  const server = await startStubServer();
  const author = server.accounts.addAccount();
  const build = createStubBuild({ author });
  addBuildRoutes(server, [build]);
  return { server, build, device: createDevice(server, author) };
}

describe("the feed", () => {
  test("loads on Retry after a failure", async () => {
    const { server, build, device } = await createFixture();
    server.failNextRequest("GET /builds", 429);
    await renderApp(device);

    await pressButton("Retry");

    expect(await screen.findByText(build.title)).toBeOnTheScreen();
  });

  test("mounts a bounded number of cards while scrolling through 1,000", async () => {
    const { server, device } = await createFixture();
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
    const { build, device } = await createFixture();
    await renderApp(device);
    await enterText("Search builds", "jacuzzi");

    await pressButton("Clear filters");

    expect(await screen.findByText(build.title)).toBeOnTheScreen();
    expect(screen.getByLabelText("Search builds")).toHaveDisplayValue("");
  });
});

describe("the detail", () => {
  test("shows the card's data before the response", async () => {
    const { server, build, device } = await createFixture();
    server.addRoute("GET /builds/:id", () => new Promise(() => {}));
    await renderApp(device);

    await pressButton(build.title);

    expect(screen.getByRole("heading", { name: build.title })).toBeOnTheScreen();
  });

  test("says that a deleted post is gone, although its card is cached", async () => {
    const { server, build, device } = await createFixture();
    server.failNextRequest("GET /builds/:id", 404);
    await renderApp(device);

    await pressButton(build.title);

    expect(await screen.findByText("No longer available")).toBeOnTheScreen();
  });

  test("loads the next page of answers at the end of the list", async () => {
    const { server, build, device } = await createFixture();
    const laterAnswer = { ...addStubAnswer(build), id: "later", body: "From the second page" };
    build.answers.nextCursor = "page2";
    server.addRoute("GET /builds/:id/answers", () => ({ items: [laterAnswer], nextCursor: null }));
    await renderApp(device);

    await pressButton(build.title);

    expect(await screen.findByText(laterAnswer.body)).toBeOnTheScreen();
  });

  test("resends a failed answer with the same id and text", async () => {
    const { server, build, device } = await createFixture();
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

  test("disables sending offline and keeps the answer", async () => {
    const { build, device } = await createFixture();
    const disconnect = prepareDisconnect(device);
    await renderApp(device);
    await pressButton(build.title);
    await enterText("Your answer", "Use 20 A.");

    await disconnect();

    expect(screen.getByRole("button", { name: "Send answer" })).toBeDisabled();
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Use 20 A.");
  });

  test("shares the address of the preview page", async () => {
    const { server, build, device } = await createFixture();
    await renderApp(device);
    await pressButton(build.title);

    await pressButton("Share");

    expect(device.sharing.sharedLinks).toEqual([
      { title: build.title, url: `${server.url}/share/builds/${build.id}` },
    ]);
  });

  test("deletes the post after a confirmation", async () => {
    const { build, device } = await createFixture();
    await renderApp(device);
    await pressButton(build.title);
    await pressButton("More options");
    await pressButton("Delete");
    await screen.findByText("Delete this post?");

    await pressButton("Delete");

    expect(await screen.findByText("No builds yet")).toBeOnTheScreen();
  });
});

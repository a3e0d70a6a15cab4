import { addEventRoutes, createStubEvent } from "@dev/stubServer/eventRoutes";
import { screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { createDevice } from "../support/createDevice";
import { enterText, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { startStubServer } from "../support/stubServer";

async function openOwnEvent(fields: Partial<Schemas["Event"]> = {}) {
  const server = await startStubServer();
  const account = server.accounts.addAccount();
  const event = createStubEvent({ submitterId: account.id, ...fields });
  addEventRoutes(server, event);
  const device = createDevice(server, account);
  device.links.initialUrl = "vanfolk://events";
  await renderApp(device);
  await pressButton(event.name);
  await screen.findByText(event.description);
  return { server, device };
}

test("attendance is unlisted by default", async () => {
  const { server } = await openOwnEvent();

  await pressButton("I'm going");

  expect(await screen.findByRole("switch", { name: "Show my name to members" })).not.toBeChecked();
  expect(server.listRequests("PUT /events/:id/attendance")[0].body).toEqual({ isListed: false });
});

test("the list shows the attendance after going back", async () => {
  await openOwnEvent();
  await pressButton("I'm going");
  await screen.findByText("1 going");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Lakeside Meetup" })).toHaveTextContent(/You're going/);
});

test("Add to calendar shares an iCalendar file with a safe name", async () => {
  const { device } = await openOwnEvent({ name: "Camp 24/7" });

  await pressButton("Add to calendar");

  expect(device.sharing.sharedFiles).toEqual([
    {
      name: "Camp 24-7.ics",
      mimeType: "text/calendar",
      text: expect.stringContaining("SUMMARY:Camp 24/7"),
    },
  ]);
});

test("a rejected event shows its submitter the reason", async () => {
  await openOwnEvent({ status: "rejected", rejectReason: "Already listed" });

  expect(screen.getByText("Reason: Already listed")).toBeOnTheScreen();
});

describe("after the server refuses an edit's end date", () => {
  beforeEach(async () => {
    const { server } = await openOwnEvent({ status: "pending" });
    server.failNextRequest("PATCH /events/:id", 422, {
      errors: [{ field: "endDate", code: "before_start" }],
    });
    await pressButton("More options");
    await pressButton("Edit");
    await enterText("Name", "Lakeside Weekend");
    await pressButton("Send for review");
  });

  test("the dates field shows the error", async () => {
    expect(await screen.findByText("The end can't be before the start.")).toBeOnTheScreen();
  });

  test("the form keeps its content", async () => {
    await screen.findByText("The end can't be before the start.");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lakeside Weekend");
  });
});

test("a submitter has no menu on their approved event", async () => {
  await openOwnEvent({ status: "approved" });

  expect(screen.queryByRole("button", { name: "More options" })).toBeNull();
});

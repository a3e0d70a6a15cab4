import { reconcileReplay } from "@/lib/api/replay";

test("an edit made before retrying a create is saved", async () => {
  const row = await reconcileReplay({ title: "First" }, { title: "Edited" }, async () => ({
    title: "Edited",
  }));

  expect(row.title).toBe("Edited");
});

test("a create that stored its fields needs no second request", async () => {
  const update = jest.fn();
  const row: { photoKeys: string[]; url?: string } = { photoKeys: ["key1"] };

  await reconcileReplay(row, { photoKeys: ["key1"], url: null }, update);

  expect(update).not.toHaveBeenCalled();
});

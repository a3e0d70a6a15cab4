import { flattenPages } from "@/lib/query/pages";

test("an item that two pages contain is listed once", () => {
  const pages = [
    { items: [{ id: "a" }, { id: "b" }], nextCursor: "b" },
    { items: [{ id: "b" }, { id: "c" }], nextCursor: null },
  ];

  expect(flattenPages(pages).map(({ id }) => id)).toEqual(["a", "b", "c"]);
});

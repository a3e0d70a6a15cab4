import { coverCells, getCell, getRangeSpan, listCells } from "@/lib/geo/grid";

test("rounds a western longitude down to its cell", () => {
  expect(getCell({ lat: 51.5, lon: -0.01 })).toEqual({ column: -1, row: 206 });
});

test("covers a wide area with ranges that the API accepts", () => {
  const cells = listCells([-5, 180, 14, 190]);

  const ranges = coverCells(cells, 8);

  expect(Math.max(...ranges.map(getRangeSpan))).toBe(8);
  expect(ranges.flatMap(listCells)).toHaveLength(cells.length);
});

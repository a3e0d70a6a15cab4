import { foldText } from "@/lib/format/text";

test.each([
  ["lodz", "Łódź"],
  ["tromso", "Tromsø"],
  ["strasse", "Straße"],
  ["DUSSELDORF", "Düsseldorf"],
  ["l’ile", "L'Île"],
])("the search text %s folds like %s", (searchText, name) => {
  expect(foldText(name)).toBe(foldText(searchText));
});

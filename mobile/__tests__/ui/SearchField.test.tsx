import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SearchField } from "@/components/ui/SearchField";

import { renderAsGuest } from "./renderAsGuest";

test("reports only the last text, trimmed", async () => {
  const onSearch = jest.fn();
  await renderAsGuest(<SearchField placeholder="Search" value="" onSearch={onSearch} />);

  for (const text of ["s", "sol", "solar "])
    fireEvent.changeText(screen.getByLabelText("Search"), text);

  await waitFor(() => expect(onSearch.mock.calls).toEqual([["solar"]]));
});

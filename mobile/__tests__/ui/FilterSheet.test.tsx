import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { SwitchRow } from "@/components/ui/SwitchRow";

import { pressButton } from "../support/interactions";
import { renderAsGuest } from "./renderAsGuest";

function FilterExample({ onApply }: { onApply: (filters: object) => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const filters = { isFree: false };
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <FilterSheet
        isOpen={isOpen}
        value={filters}
        defaultValue={filters}
        onApply={onApply}
        onClose={() => setIsOpen(false)}
      >
        {(draft, updateDraft) => (
          <SwitchRow
            label="Free"
            value={draft.isFree}
            onChange={(isFree) => updateDraft({ isFree })}
          />
        )}
      </FilterSheet>
    </>
  );
}

test("reports the draft on Apply", async () => {
  const onApply = jest.fn();
  await renderAsGuest(<FilterExample onApply={onApply} />);
  await fireEventAsync.press(screen.getByRole("switch"));

  await pressButton("Apply");

  expect(onApply.mock.calls).toEqual([[{ isFree: true }]]);
});

test("discards the draft on Close", async () => {
  await renderAsGuest(<FilterExample onApply={jest.fn()} />);
  await fireEventAsync.press(screen.getByRole("switch"));

  await pressButton("Close");
  await pressButton("Open");

  expect(screen.getByRole("switch")).not.toBeChecked();
});

test("hides the screen behind it from screen readers", async () => {
  await renderAsGuest(<FilterExample onApply={jest.fn()} />);

  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

if (Platform.OS === "android") {
  test("closes on the hardware back button", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderAsGuest(<FilterExample onApply={jest.fn()} />);

    await act(async () => addListener.mock.lastCall?.[1](undefined as never));

    expect(screen.queryByRole("switch")).toBeNull();
    expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
  });
}

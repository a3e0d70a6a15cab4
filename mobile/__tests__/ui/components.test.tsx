import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Profiler, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { BackHandler, Platform } from "react-native";

import { CountryPicker } from "@/components/forms/CountryPicker";
import { DateRangePicker } from "@/components/forms/DateRangePicker";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { SearchField } from "@/components/ui/SearchField";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useToast } from "@/hooks/useOverlays";

import { createDevice } from "../support/createDevice";
import { enterText } from "../support/enterText";
import { pressButton } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

async function renderAsGuest(element: ReactElement) {
  await renderScreen(element, createDevice(await startStubServer()));
}

describe("FilterSheet", () => {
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
});

describe("TextField", () => {
  function FormExample({ onOtherRender = () => {} }) {
    const { control } = useForm({ defaultValues: { title: "", body: "" } });
    return (
      <>
        <TextField control={control} name="title" label="Title" maxLength={10} />
        <Profiler id="body" onRender={onOtherRender}>
          <TextField control={control} name="body" label="Body" />
        </Profiler>
      </>
    );
  }

  test("counts code points near the limit", async () => {
    await renderAsGuest(<FormExample />);

    await enterText("Title", "🚐".repeat(9));

    expect(screen.getByText("9 / 10")).toBeOnTheScreen();
  });

  test("does not render another field on a keystroke", async () => {
    const onOtherRender = jest.fn();
    await renderAsGuest(<FormExample onOtherRender={onOtherRender} />);
    onOtherRender.mockClear();

    await enterText("Title", "S");

    expect(onOtherRender).not.toHaveBeenCalled();
  });
});

describe("DateRangePicker", () => {
  test.each([
    ["two days", [/14 August/, /16 August/], { start: "2027-08-14", end: "2027-08-16" }],
    ["one day", [/14 August/], { start: "2027-08-14", end: "2027-08-14" }],
    [
      "an end before the start",
      [/16 August/, /14 August/],
      { start: "2027-08-14", end: "2027-08-14" },
    ],
  ])("gives a valid range for %s", async (_name, dayNames, expected) => {
    const onChange = jest.fn();
    await renderAsGuest(
      <DateRangePicker
        label="Dates"
        value={{ start: "2027-08-01", end: "2027-08-02" }}
        onChange={onChange}
      />,
    );
    await pressButton(/^Dates/);

    for (const dayName of dayNames) await pressButton(dayName);
    await pressButton("Done");

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

test("SearchField reports only the last text, trimmed", async () => {
  const onSearch = jest.fn();
  await renderAsGuest(<SearchField placeholder="Search" value="" onSearch={onSearch} />);

  for (const text of ["s", "sol", "solar "])
    fireEvent.changeText(screen.getByLabelText("Search"), text);

  await waitFor(() => expect(onSearch.mock.calls).toEqual([["solar"]]));
});

test("CountryPicker finds a country without its accents", async () => {
  const onChange = jest.fn();
  await renderAsGuest(<CountryPicker label="Country" value={null} onChange={onChange} />);
  await pressButton(/^Country/);

  await enterText("Search countries", "REUNION");
  await pressButton("Réunion");

  expect(onChange).toHaveBeenCalledWith("RE");
});

test("a toast's Undo runs once and hides the toast", async () => {
  const onUndo = jest.fn();
  function ToastExample() {
    const showToast = useToast();
    return <Button label="Remove" onPress={() => showToast({ message: "Stop removed", onUndo })} />;
  }
  await renderAsGuest(<ToastExample />);
  await pressButton("Remove");

  await pressButton("Undo");

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Stop removed")).toBeNull();
});

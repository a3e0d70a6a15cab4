import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ErrorBoundary } from "@/components/ErrorBoundary";

import { createDevice } from "../support/createDevice";
import { pressButton } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

test("after a render error, the user can restart the app's screens", async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderContent = jest.fn((): string => {
    throw new Error("Render failed");
  });
  const Subject = () => <Text>{renderContent()}</Text>;
  await renderScreen(
    <ErrorBoundary>
      <Subject />
    </ErrorBoundary>,
    createDevice(await startStubServer()),
  );
  renderContent.mockReturnValue("First screen");

  await pressButton("Back to the start");

  expect(screen.getByText("First screen")).toBeOnTheScreen();
});

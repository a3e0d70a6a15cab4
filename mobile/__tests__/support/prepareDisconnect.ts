import type { FakeServices } from "@dev/fakes/createFakeServices";
import { act } from "@testing-library/react-native";

/**
 * Call before rendering. The returned function drops the network link and fails the requests in
 * flight, whose responses would otherwise mark the app as online again.
 */
export function prepareDisconnect(device: FakeServices) {
  const { fetch } = device;
  let isConnected = true;
  device.fetch = async (input, init) => {
    const response = await fetch(input, init);
    await response.clone().text();
    if (!isConnected) throw new TypeError("Network request failed");
    return response;
  };
  return async () => {
    isConnected = false;
    await act(async () => device.network.emit(false));
  };
}

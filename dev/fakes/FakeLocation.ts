import type { LocationPermission, LocationService, PositionResult } from "@/lib/services";

import { DEFAULT_POSITION } from "../defaultPosition";

export class FakeLocation implements LocationService {
  permission: LocationPermission = "undetermined";
  /** The user's answer to the system prompt. */
  promptAnswer: LocationPermission = "granted";
  /** What `getPosition` returns once permission is granted. */
  result: PositionResult = { status: "located", position: DEFAULT_POSITION };

  getPermission = async (): Promise<LocationPermission> => this.permission;

  requestPermission = async (): Promise<LocationPermission> => {
    if (this.permission === "undetermined") this.permission = this.promptAnswer;
    return this.permission;
  };

  getPosition = async (): Promise<PositionResult> =>
    this.permission === "granted" ? this.result : { status: "denied" };
}

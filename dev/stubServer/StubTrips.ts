import type { Schemas } from "@/lib/api/types";

import { StubProblem } from "./StubProblem";

type Trip = Schemas["Trip"];

/** One account's trips, with the API's rules for versions and replays. */
export class StubTrips {
  private readonly tripById = new Map<string, Trip>();
  private readonly savedVersions: Trip[] = [];

  listTrips(): Trip[] {
    return [...this.tripById.values()];
  }

  getTrip(id: string): Trip {
    const trip = this.tripById.get(id);
    if (!trip) throw new StubProblem(404);
    return trip;
  }

  saveTrip(id: string, input: Schemas["TripInput"]): Trip {
    const history = this.savedVersions.filter((saved) => saved.id === id);
    const replayed = history.find(({ mutationId }) => mutationId === input.mutationId);
    if (replayed) return replayed;
    if (this.tripById.has(id)) this.checkVersion(id, input.version);

    const updatedAt = new Date().toISOString();
    const trip = { ...input, id, ownerId: "owner", version: history.length + 1, updatedAt };
    this.savedVersions.push(trip);
    this.tripById.set(id, trip);
    return trip;
  }

  deleteTrip(id: string, version: number): void {
    this.checkVersion(id, version);
    this.tripById.delete(id);
  }

  private checkVersion(id: string, version: number): void {
    if (this.getTrip(id).version !== version) throw new StubProblem(409);
  }
}

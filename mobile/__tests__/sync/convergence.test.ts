import fc from "fast-check";

import { MAX_STOP_COUNT, MIN_STOP_COUNT } from "@/lib/trips/trip";

import {
  createStops,
  deliverRequest,
  dropRequest,
  dropResponse,
  FakeDevice,
  summarizeTrips,
  type Transport,
} from "./FakeDevice";
import { createPlace, createProblemResponse, FakeSyncServer } from "./FakeSyncServer";

/** Every name and stop label is a unique token, so each edit can be traced to the final state. */
class Simulation {
  readonly server = new FakeSyncServer();
  readonly devices = [new SimulatedDevice(this.server), new SimulatedDevice(this.server)];
  /** The tokens that were entered and that no member has knowingly removed. */
  readonly liveTokens = new Set<string>();
  private tokenCount = 0;

  createToken() {
    const token = `t${this.tokenCount++}`;
    this.liveTokens.add(token);
    return token;
  }

  async converge() {
    for (const device of [...this.devices, ...this.devices]) {
      device.restart();
      await device.synchronize();
    }
  }
}

/** Holds each request until a step selects its `Transport`. */
class SimulatedDevice extends FakeDevice {
  readonly lastFavouriteChoices = new Map<string, boolean>();
  private releaseRequest?: (transport: Transport) => void;

  connect() {
    this.transport = (forward) =>
      new Promise((resolve) => (this.releaseRequest = (transport) => resolve(transport(forward))));
    void this.sync.setOnline(true);
  }

  async completeRequest(transport: Transport) {
    this.releaseRequest?.(transport);
    this.releaseRequest = undefined;
    await this.waitUntilIdle();
  }

  async completeAllRequests() {
    while (this.releaseRequest) await this.completeRequest(deliverRequest);
  }

  selectTrip(choice: number) {
    const trips = [...this.state.trips].sort((first, second) =>
      getTokens(first).join().localeCompare(getTokens(second).join()),
    );
    return trips[choice % trips.length];
  }
}

function getTokens({ name, stops }: { name: string; stops: { label: string }[] }) {
  return [name.split(" ")[0], ...stops.map(({ label }) => label)];
}

type Step = (simulation: Simulation, device: SimulatedDevice, choice: number) => unknown;

const STEPS: Record<string, Step> = {
  createTrip(simulation, { sync }) {
    const stops = createStops(simulation.createToken(), simulation.createToken());
    sync.createTrip(simulation.createToken(), stops);
  },
  addStop(simulation, device, choice) {
    const trip = device.selectTrip(choice);
    if (!trip || trip.stops.length === MAX_STOP_COUNT) return;
    device.sync.setStops(trip.id, [...trip.stops, ...createStops(simulation.createToken())]);
  },
  removeStop({ liveTokens }, device, choice) {
    const trip = device.selectTrip(choice);
    if (!trip || trip.stops.length === MIN_STOP_COUNT) return;
    liveTokens.delete(trip.stops[0].label);
    device.sync.setStops(trip.id, trip.stops.slice(1));
  },
  renameTrip(simulation, device, choice) {
    const trip = device.selectTrip(choice);
    if (!trip) return;
    simulation.liveTokens.delete(getTokens(trip)[0]);
    device.sync.renameTrip(trip.id, simulation.createToken());
  },
  deleteTrip({ liveTokens }, device, choice) {
    const trip = device.selectTrip(choice);
    if (!trip || choice > 0) return;
    getTokens(trip).forEach((token) => liveTokens.delete(token));
    device.sync.deleteTrip(trip.id);
  },
  toggleFavourite(_, device, choice) {
    const place = createPlace(`place${choice}`);
    const isFavourite = !device.state.favouriteIds.has(place.id);
    device.lastFavouriteChoices.set(place.id, isFavourite);
    device.sync.setFavourite(place, isFavourite);
  },
  connect: (_, device) => device.connect(),
  disconnect: (_, { sync }) => void sync.setOnline(false),
  deliverRequest: (_, device) => device.completeRequest(deliverRequest),
  async deliverAllRequests(_, device) {
    device.connect();
    await device.waitUntilIdle();
    await device.completeAllRequests();
  },
  dropRequest: (_, device) => device.completeRequest(dropRequest),
  dropResponse: (_, device) => device.completeRequest(dropResponse),
  failRequest: (_, device) => device.completeRequest(async () => createProblemResponse(500)),
  async killBetweenWrites(_, device, choice) {
    device.remainingWriteCount = choice;
    await device.completeRequest(deliverRequest);
    device.restart();
    await device.completeRequest(dropRequest);
    device.connect();
  },
};

function createScenarioArbitrary(deviceCount: number) {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    deviceIndex: fc.nat(deviceCount - 1),
    choice: fc.nat(2),
  });
  return fc.array(step, { maxLength: 80, size: "max" });
}

async function runScenario(steps: { name: string; deviceIndex: number; choice: number }[]) {
  const simulation = new Simulation();
  STEPS.createTrip(simulation, simulation.devices[0], 0);
  await simulation.converge();
  for (const device of simulation.devices) await STEPS.deliverAllRequests(simulation, device, 0);
  for (const { name, deviceIndex, choice } of steps) {
    const device = simulation.devices[deviceIndex];
    await STEPS[name](simulation, device, choice);
    await device.waitUntilIdle();
  }
  return simulation;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

test("two devices converge with no edit lost", async () => {
  const property = fc.asyncProperty(createScenarioArbitrary(2), async (steps) => {
    const simulation = await runScenario(steps);

    await simulation.converge();

    const { server, devices, liveTokens } = simulation;
    expect(server.trips.flatMap(getTokens)).toEqual(expect.arrayContaining([...liveTokens]));
    for (const { state, lastFavouriteChoices } of devices) {
      expect(state.pendingMutationCount).toBe(0);
      expect(summarizeTrips(state.trips)).toEqual(summarizeTrips(server.trips));
      expect(state.favouriteIds).toEqual(server.favouriteIds);
      for (const placeId of lastFavouriteChoices.keys()) {
        const lastChoices = devices.map((device) => device.lastFavouriteChoices.get(placeId));
        expect(lastChoices).toContain(server.favouriteIds.has(placeId));
      }
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 150 });
});

test("a single device converges on exactly what it showed", async () => {
  const property = fc.asyncProperty(createScenarioArbitrary(1), async (steps) => {
    const simulation = await runScenario(steps);
    const { trips, favouriteIds } = simulation.devices[0].state;

    await simulation.converge();

    expect(summarizeTrips(simulation.server.trips)).toEqual(summarizeTrips(trips));
    expect(simulation.server.favouriteIds).toEqual(favouriteIds);
    expect(simulation.devices[0].state.notices).toEqual([]);
  });

  await fc.assert(property, { seed: 2027, numRuns: 50 });
});

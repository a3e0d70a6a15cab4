import { buildPlace } from "@dev/stubServer/placeRoutes";
import { type ProblemStatus, StubProblem } from "@dev/stubServer/StubProblem";
import type { RouteHandler, StubRequest } from "@dev/stubServer/StubServer";
import { addSyncRoutes } from "@dev/stubServer/syncRoutes";

export function createPlace(id: string) {
  return buildPlace({ id, name: id });
}

export function createProblemResponse(status: ProblemStatus, fields = {}) {
  const headers = { "Content-Type": "application/problem+json" };
  return Response.json(new StubProblem(status, fields).body, { status, headers });
}

/** Runs the stub's sync routes without a socket, so that a test decides the order of all events. */
export class FakeSyncServer {
  private readonly handlers = new Map<string, RouteHandler<never>>();
  private readonly tables = addSyncRoutes(this, createPlace);
  readonly favouriteIds = this.tables.favouriteIds;

  get trips() {
    return this.tables.trips.listTrips();
  }

  addRoute(route: string, handler: RouteHandler<never>) {
    this.handlers.set(route, handler);
  }

  async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const [, collection, id] = pathname.split("/");
    const handler = this.handlers.get(`${request.method} /${collection}${id ? "/:id" : ""}`)!;
    const body = JSON.parse((await request.text()) || "null");
    const stubRequest = { params: { id }, query: Object.fromEntries(searchParams), body };
    try {
      const result = handler(stubRequest as unknown as StubRequest<never>);
      return result ? Response.json(result) : new Response(null, { status: 204 });
    } catch (error) {
      return createProblemResponse((error as StubProblem).body.status as ProblemStatus);
    }
  }
}

import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { text as readStreamText } from "node:stream/consumers";
import { URL } from "node:url";

import type { Schemas } from "@/lib/api/types";

import { addAccountRoutes } from "./accountRoutes";
import { StubAccounts } from "./StubAccounts";
import { StubChat } from "./StubChat";
import { StubProblem, type ProblemStatus } from "./StubProblem";

export interface StubRequest<Body = unknown> {
  /** The matched route, such as `GET /builds/:id`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  /** Parsed JSON, or the text of any other body. */
  body: Body;
  account: Schemas["Account"] | undefined;
  /** Returns `account`, or throws a 401 for a guest. */
  requireAccount: () => Schemas["Account"];
  authorization: string | undefined;
}

/** Returns a JSON body, a photo as a `Buffer` or `undefined` for a 204, or throws a `StubProblem`. */
export type RouteHandler<Body> = (request: StubRequest<Body>) => unknown;

/** An in-memory API on a loopback port. Each area adds its tables and routes with `addRoute`. */
export class StubServer {
  url = "";
  /** `unreachable` drops each connection; `captive_portal` returns HTML for every request. */
  mode: "online" | "unreachable" | "captive_portal" = "online";
  readonly accounts = new StubAccounts();
  readonly httpServer = createServer(
    (request, response) => void this.handleRequest(request, response),
  );
  private readonly handlers = new Map<string, RouteHandler<never>>();
  private readonly failures: { route: string; problem: StubProblem }[] = [];
  private readonly requests: StubRequest[] = [];
  private readonly sockets: Socket[] = [];
  readonly chat: StubChat = new StubChat(this);

  async start(): Promise<void> {
    addAccountRoutes(this);
    this.httpServer.on("connection", (socket) => this.sockets.push(socket));
    await new Promise<void>((resolve) => this.httpServer.listen(0, "127.0.0.1", resolve));
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await new Promise((resolve) => this.httpServer.close(resolve));
  }

  /** Adds or replaces the handler of `route`, such as `GET /builds/:id`. */
  addRoute<Body = unknown>(route: string, handler: RouteHandler<Body>): void {
    this.handlers.set(route, handler);
  }

  /** Fails the next request to `route` with a problem, without running its handler. */
  failNextRequest(
    route: string,
    status: ProblemStatus,
    fields?: Partial<Schemas["Problem"]>,
  ): void {
    this.failures.push({ route, problem: new StubProblem(status, fields) });
  }

  listRequests(route: string): StubRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<unknown> {
    if (this.mode === "unreachable") return response.destroy();
    if (this.mode === "captive_portal") {
      return response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Log in</h1>");
    }
    try {
      const body = await this.runHandler(await this.readRequest(message));
      if (body === undefined) return response.writeHead(204).end();
      if (Buffer.isBuffer(body)) {
        return response.writeHead(200, { "Content-Type": "image/jpeg" }).end(body);
      }
      response.writeHead(200, { "Content-Type": "application/json" }).end(JSON.stringify(body));
    } catch (error) {
      const { body } =
        error instanceof StubProblem ? error : new StubProblem(500, { detail: String(error) });
      response.writeHead(body.status, { "Content-Type": "application/problem+json" });
      response.end(JSON.stringify(body));
    }
  }

  private runHandler(request: StubRequest): unknown {
    this.requests.push(request);
    const failureIndex = this.failures.findIndex(({ route }) => route === request.route);
    if (failureIndex >= 0) throw this.failures.splice(failureIndex, 1)[0].problem;
    if (request.authorization) request.requireAccount();
    const handler = this.handlers.get(request.route);
    if (!handler) throw new StubProblem(404, { detail: `No stub route "${request.route}"` });
    return handler(request as StubRequest<never>);
  }

  private async readRequest(message: IncomingMessage): Promise<StubRequest> {
    const { pathname, searchParams } = new URL(message.url ?? "/", this.url);
    const { authorization, "content-type": contentType } = message.headers;
    const text = await readStreamText(message);
    const account = this.accounts.findByAuthorization(authorization);
    return {
      ...this.matchRoute(`${message.method} ${pathname}`),
      query: Object.fromEntries(searchParams),
      body: contentType === "application/json" ? JSON.parse(text) : text,
      account,
      requireAccount: () => {
        if (!account) throw new StubProblem(401);
        return account;
      },
      authorization,
    };
  }

  private matchRoute(target: string): Pick<StubRequest, "route" | "params"> {
    const routes = this.handlers.has(target) ? [] : this.handlers.keys();
    for (const route of routes) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(target);
      if (match) return { route, params: { ...match.groups } };
    }
    return { route: target, params: {} };
  }
}

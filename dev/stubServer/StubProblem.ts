import type { Schemas } from "@/lib/api/types";

const DEFAULT_CODES = {
  400: "validation_failed",
  401: "unauthenticated",
  403: "forbidden",
  404: "not_found",
  409: "version_conflict",
  413: "body_too_large",
  422: "validation_failed",
  429: "rate_limited",
  500: "internal_error",
  503: "service_unavailable",
} as const;

export type ProblemStatus = keyof typeof DEFAULT_CODES;

/** Thrown by a route handler to respond with `application/problem+json`. */
export class StubProblem extends Error {
  readonly body: Schemas["Problem"];

  constructor(status: ProblemStatus, fields: Partial<Schemas["Problem"]> = {}) {
    super(`Stub problem with status ${status}`);
    this.body = { status, code: DEFAULT_CODES[status], detail: this.message, ...fields };
  }
}

import type { Schemas } from "./types";

/** `network_error` and `timeout` mean that the API's response, if there was one, did not arrive. */
export type ApiErrorCode = Schemas["ProblemCode"] | "network_error" | "timeout";

type ApiErrorFields = Omit<Schemas["Problem"], "code"> & { code: ApiErrorCode };

export class ApiError extends Error {
  override readonly name = "ApiError";
  /** The HTTP status, or 0 with `network_error` and `timeout`. */
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly fieldErrors: Schemas["FieldError"][];
  /** With `account_suspended`, the moderator's reason. */
  readonly reason?: string;
  readonly retryAfterS?: number;

  constructor({ status, code, detail, errors = [], reason, retryAfterS }: ApiErrorFields) {
    super(detail);
    this.status = status;
    this.code = code;
    this.fieldErrors = errors;
    this.reason = reason;
    this.retryAfterS = retryAfterS;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export function createNetworkError(detail: string): ApiError {
  return new ApiError({ status: 0, code: "network_error", detail });
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

import { type ApiTypes, errorSchema } from "./responseSchemas";

/**
 * - `unreachable`: no response arrived before the timeout.
 * - `unavailable`: a 429, a 5xx, or a response outside the contract. A retry can succeed.
 * - `unauthorized`: a 401.
 * - `refused`: any other 4xx, which is final for that request.
 */
type FailureKind = "unreachable" | "unavailable" | "unauthorized" | "refused";

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly body?: ApiTypes["Error"];

  constructor(kind: FailureKind, message: string, body?: ApiTypes["Error"]) {
    super(message);
    this.name = "ApiError";
    this.kind = kind;
    this.body = body;
  }
}

export function createResponseError(status: number, data: unknown): ApiError {
  const body = errorSchema.safeParse(data).data;
  const message = `HTTP ${status}: ${body?.message ?? "the body is outside the API contract"}`;
  if (status === 401) return new ApiError("unauthorized", message, body);
  // A 4xx without an error body comes from a proxy or a captive portal, not from the server.
  const isRefusal = body !== undefined && status >= 400 && status < 500 && status !== 429;
  return new ApiError(isRefusal ? "refused" : "unavailable", message, body);
}

export function hasFailureKind(error: unknown, kind: FailureKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

export function getErrorBody(error: unknown): ApiTypes["Error"] | undefined {
  return error instanceof ApiError ? error.body : undefined;
}

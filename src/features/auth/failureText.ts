import { ApiError } from "@/api/apiError";
import { formatCount } from "@/domain/text/formatCount";

function formatDelay(delaySec: number): string {
  const minutes = Math.max(1, Math.ceil(delaySec / 60));
  return minutes <= 60
    ? formatCount(minutes, "minute")
    : formatCount(Math.ceil(minutes / 60), "hour");
}

/** Returns the user's message for a failed sign-in or account action. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return "That couldn’t be saved on this device. Free up some space and try again.";
  }
  if (error.kind === "unreachable")
    return "Can’t reach Stickwise. Check your connection and try again.";
  if (error.kind === "unauthorized") return "You’ve been signed out. Sign in again to do that.";
  switch (error.body?.code) {
    case "code_incorrect":
      return "That code isn’t right. Check the latest email and try again.";
    case "code_expired":
      return "That code has expired. Send yourself a new one.";
    case "code_attempts_exceeded":
      return "Too many wrong codes. Send yourself a new one.";
    case "rate_limited":
      return `Too many tries. Try again in ${formatDelay(error.body.retryAfterSec ?? 0)}.`;
    case "invalid_request":
      return "We can’t send email to that address. Check it and try again.";
    default:
      return "Stickwise isn’t responding properly. Try again in a moment.";
  }
}

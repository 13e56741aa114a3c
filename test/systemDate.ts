import { DateTime } from "luxon";

/** Fixes `Date.now` at an ISO 8601 time, in the device's zone unless it has an offset. Timers still run. */
export function setSystemDate(dateTime: string): void {
  jest.spyOn(Date, "now").mockReturnValue(DateTime.fromISO(dateTime).toMillis());
}

/** In Unicode code points, as the server counts them. */
export const MAX_NAME_LENGTH = 40;

/** Returns a message for a normalized `name` that cannot be saved. */
export function getNameError(name: string): string | undefined {
  const length = [...name].length;
  if (length === 0) return "Give your groove a name.";
  if (length > MAX_NAME_LENGTH) {
    return `Use at most ${MAX_NAME_LENGTH} characters. This name has ${length}.`;
  }
  return undefined;
}

/** A draft has an empty name until its first save. */
export function getTitle({ name }: { name: string }): string {
  return name || "New groove";
}

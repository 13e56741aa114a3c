/** Parses space-separated hexadecimal bytes, such as "99 26 64". */
export function parseHexBytes(text: string): number[] {
  return text.split(" ").map((byte) => parseInt(byte, 16));
}

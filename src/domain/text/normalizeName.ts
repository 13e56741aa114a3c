export function normalizeName(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

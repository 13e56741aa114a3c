export const CODE_LENGTH = 6;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Returns the user's message if the normalized `email` cannot be an address. */
export function getEmailError(email: string): string | undefined {
  if (email === "") return "Enter your email address.";
  if (/\s/.test(email)) return "An email address can’t contain spaces.";
  if (!/^[^@]+@[^@]*$/.test(email)) return "An email address has one @, as in drummer@example.com.";
  if (!/@[^.,]+(\.[^.,]+)+$/.test(email)) return "Check the part after the @, as in example.com.";
  return undefined;
}

/** Returns the digits of a typed or pasted code, such as "123 456" or a whole line of the email. */
export function extractCode(text: string): string {
  // Matches the last six digits of a run, so that a paste replaces the digits typed before it.
  const pastedCode = /\d{6}(?!\d)/.exec(text)?.[0];
  return pastedCode ?? text.replace(/\D/g, "").slice(-CODE_LENGTH);
}

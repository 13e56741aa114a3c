import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const DELIVERY_TIMEOUT_MS = 30_000;

async function listCodes(apiUrl: string, email: string): Promise<string[]> {
  const response = await fetch(`${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`);
  const messages: { code: string }[] = await response.json();
  return messages.map((message) => message.code);
}

/** Calls `requestCode`, and returns the code that the dev server's SMTP mailbox then receives. */
export async function receiveCode(
  apiUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousCount = (await listCodes(apiUrl, email)).length;
  await requestCode();
  for (let waitedMs = 0; waitedMs < DELIVERY_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
    await sleep(POLL_INTERVAL_MS);
    const code = (await listCodes(apiUrl, email))[previousCount];
    if (code !== undefined) return code;
  }
  throw new Error(`No code reached ${email} within ${DELIVERY_TIMEOUT_MS} ms`);
}

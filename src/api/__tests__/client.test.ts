import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { createTransport } from "@/services/transport";
import { createFakeNetwork } from "@test/fakeNetwork";

import { createApiClient } from "../client";

function createStubbedClient(status: number, data?: unknown) {
  const network = createFakeNetwork();
  network.stubResponse({ path: "/", status, data });
  return createApiClient({ apiUrl: "http://localhost", network }, "token");
}

test.each([
  [400, { code: "invalid_request", message: "" }, "refused"],
  [401, { code: "unauthorized", message: "" }, "unauthorized"],
  [429, { code: "rate_limited", message: "" }, "unavailable"],
  [500, { code: "internal", message: "" }, "unavailable"],
  [403, "<html>Blocked by a proxy</html>", "unavailable"],
  [200, "<html>Sign in to the Wi-Fi</html>", "unavailable"],
  [200, { pro: "yes" }, "unavailable"],
  [200, "", "unavailable"],
])("status %i with body %j is %s", async (status, data, kind) => {
  await expect(createStubbedClient(status, data).getEntitlement()).rejects.toMatchObject({ kind });
});

test("a captive portal's 200 does not count as an account deletion", async () => {
  const deletion = createStubbedClient(200, "<html>Sign in to the Wi-Fi</html>").deleteAccount();

  await expect(deletion).rejects.toMatchObject({ kind: "unavailable" });
});

test("a request carries the bearer token and a timeout of 10 seconds", async () => {
  const network = createFakeNetwork();
  network.stubResponse({ path: "/", status: 204 });
  const sendRequest = jest.spyOn(network, "sendRequest");

  await createApiClient({ apiUrl: "http://localhost", network }, "token").signOut();

  expect(sendRequest.mock.lastCall?.[0]).toMatchObject({
    timeout: 10_000,
    headers: { Authorization: "Bearer token" },
  });
});

test("a server that never answers is unreachable", async () => {
  const server = createServer(() => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const transport = createTransport("http");
  const network: typeof transport = {
    ...transport,
    sendRequest: (config) => transport.sendRequest({ ...config, timeout: 20 }),
  };

  const [result] = await Promise.allSettled([
    createApiClient({ apiUrl, network }).getEntitlement(),
  ]);
  server.close();

  expect(result).toMatchObject({ reason: { kind: "unreachable" } });
});

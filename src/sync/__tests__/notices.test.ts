import type { SocketOptions } from "@/services/transport";

import { subscribeToNotices } from "../notices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSubscription() {
  const sockets: SocketOptions[] = [];
  const onNotice = jest.fn();
  function openSocket(options: SocketOptions) {
    sockets.push(options);
    return () => {};
  }
  const access = {
    apiUrl: "https://api.example.com",
    network: { sendRequest: jest.fn(), openSocket },
  };
  return { sockets, onNotice, unsubscribe: subscribeToNotices(access, "secret", onNotice) };
}

test("the token is in the first message, not in the URL", () => {
  const { sockets } = startSubscription();

  expect(sockets).toMatchObject([
    {
      url: "wss://api.example.com/v1/sync/notices",
      firstMessage: '{"type":"authenticate","token":"secret"}',
    },
  ]);
});

test("a closed socket is reopened", () => {
  const { sockets } = startSubscription();

  sockets[0]?.onClose(1006);
  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

test("a refused token is reported instead of retried", () => {
  const { sockets, onNotice } = startSubscription();

  sockets[0]?.onClose(4401);
  jest.runAllTimers();

  expect(onNotice).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test("unsubscribing cancels a scheduled reconnection", () => {
  const { sockets, unsubscribe } = startSubscription();
  sockets[0]?.onClose(1006);

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

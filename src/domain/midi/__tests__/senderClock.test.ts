import { createSenderClock } from "../senderClock";

type Packet = [senderMs: number, arrivalMs: number];

function mapPackets(packets: Packet[]): number[] {
  const clock = createSenderClock();
  return packets.map(([senderMs, arrivalMs]) =>
    Math.floor(clock.mapTimestamp(senderMs, arrivalMs)),
  );
}

test("a delayed packet keeps the sender's spacing", () => {
  expect(
    mapPackets([
      [100, 5000],
      [350, 5320],
    ]),
  ).toEqual([5000, 5250]);
});

test("a faster packet lowers the offset for later ones", () => {
  expect(
    mapPackets([
      [100, 5040],
      [350, 5250],
      [600, 5560],
    ]),
  ).toEqual([5040, 5250, 5500]);
});

test("spacing is kept across the sender's wraparound", () => {
  expect(
    mapPackets([
      [8100, 0],
      [158, 290],
    ]),
  ).toEqual([0, 250]);
});

test("after a pause of several sender periods, only the drift allowance is added", () => {
  const pauseMs = 20_000;

  const [, mappedMs] = mapPackets([
    [100, 0],
    [(100 + pauseMs) % 8192, pauseMs + 80],
  ]);

  expect(mappedMs).toBe(pauseMs + 10);
});

test("a sender that runs 200 ppm slow is followed for ten minutes", () => {
  const packets = Array.from({ length: 2401 }, (_, index): Packet => [
    (1 + index * 250 * (1 - 200e-6)) % 8192,
    index * 250,
  ]);

  expect(mapPackets(packets).at(-1)).toBe(600_000);
});

test("a sender whose timestamp never changes gets arrival times", () => {
  expect(
    mapPackets([
      [77, 0],
      [77, 150],
      [77, 200],
    ]),
  ).toEqual([0, 150, 200]);
});

test("a timestamp of 0 among real ones does not disturb the offset", () => {
  expect(
    mapPackets([
      [7000, 0],
      [0, 260],
      [7500, 540],
    ]),
  ).toEqual([0, 260, 500]);
});

test("packets held back by a JavaScript stall keep their times", () => {
  expect(
    mapPackets([
      [100, 0],
      [200, 700],
      [300, 701],
      [400, 702],
    ]),
  ).toEqual([0, 100, 200, 300]);
});

test("the offset is estimated anew when a long delay persists", () => {
  const mappedTimesMs = mapPackets([
    [1000, 0],
    [750, 250],
    [1000, 500],
    [1250, 790],
  ]);

  expect(mappedTimesMs.slice(2)).toEqual([500, 750]);
});

test("a jump of the sender's clock by seconds takes effect at once", () => {
  expect(
    mapPackets([
      [4000, 0],
      [1000, 250],
      [1250, 540],
    ]),
  ).toEqual([0, 250, 500]);
});

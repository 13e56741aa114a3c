import { expect, type Page, test } from "@playwright/test";
import { build } from "esbuild";

import { DRUM_VOICES } from "@/domain/lesson/voices";
import type { SampleName } from "@/domain/run/ports";
import type { Mixer } from "@/services/audio/mixer";

/** The global of the bundle that `beforeEach` adds to the page. */
declare const mixerBundle: { createMixer(context: OfflineAudioContext): Promise<Mixer> };

const SAMPLE_RATE_HZ = 48_000;
const SAMPLES: SampleName[] = [
  ...DRUM_VOICES,
  "stickClick",
  "cowbell",
  "woodblockHigh",
  "woodblockLow",
];

type Sound = { sample: SampleName; startSec: number };

test.beforeEach(async ({ page }) => {
  const { outputFiles } = await build({
    entryPoints: ["src/services/audio/mixer.ts"],
    bundle: true,
    write: false,
    globalName: "mixerBundle",
    target: "es2022",
    loader: { ".wav": "binary" },
  });
  await page.addScriptTag({ content: outputFiles[0]?.text });
});

/** Plays `sounds` at full gain through the app's mixer and samples, and returns the output frames. */
async function renderSounds(page: Page, sounds: Sound[], durationSec: number): Promise<number[]> {
  const framesJson = await page.evaluate(
    async (input) => {
      class BundledAssetContext extends OfflineAudioContext {
        override decodeAudioData(bytes: ArrayBuffer) {
          return super.decodeAudioData(new Uint8Array(bytes).buffer);
        }
      }
      const context = new BundledAssetContext(1, input.durationSec * input.rateHz, input.rateHz);
      const mixer = await mixerBundle.createMixer(context);
      for (const { sample, startSec } of input.sounds) mixer.playSample(sample, 1, startSec);
      return JSON.stringify([...(await context.startRendering()).getChannelData(0)]);
    },
    { sounds, durationSec, rateHz: SAMPLE_RATE_HZ },
  );
  return JSON.parse(framesJson) as number[];
}

function renderChord(page: Page, samples: SampleName[]): Promise<number[]> {
  return renderSounds(
    page,
    samples.map((sample) => ({ sample, startSec: 0 })),
    0.3,
  );
}

function getPeak(frames: number[]): number {
  return frames.reduce((peak, frame) => Math.max(peak, Math.abs(frame)), 0);
}

function subtractFrames(frames: number[], otherFrames: number[]): number[] {
  return frames.map((frame, index) => frame - (otherFrames[index] ?? 0));
}

test("16 simultaneous notes sound as the sum of each played alone", async ({ page }) => {
  const samples = SAMPLES.slice(0, 16);
  let remainder = await renderChord(page, samples);
  for (const sample of samples) {
    const solo = await renderChord(page, [sample]);
    expect(getPeak(solo), sample).toBeGreaterThan(0.05);
    remainder = subtractFrames(remainder, solo);
  }
  expect(getPeak(remainder)).toBeLessThan(1e-5);
});

test("a 17th simultaneous note replaces the oldest", async ({ page }) => {
  const snares = Array<SampleName>(16).fill("snare");
  const crash = subtractFrames(
    await renderChord(page, ["crash", ...snares]),
    await renderChord(page, snares),
  );
  expect(getPeak(crash.slice(0.03 * SAMPLE_RATE_HZ))).toBeLessThan(1e-5);
});

test("every sample's onset is within 1 ms of its scheduled time", async ({ page }) => {
  for (const [index, sample] of SAMPLES.entries()) {
    // Each start falls at a different position inside the 128-frame render quantum.
    const startSec = 0.05 + index * 0.00113;
    const frames = await renderSounds(page, [{ sample, startSec }], 0.15);
    const threshold = getPeak(frames) / 10;
    const onsetSec = frames.findIndex((frame) => Math.abs(frame) > threshold) / SAMPLE_RATE_HZ;
    expect(Math.abs(onsetSec - startSec), sample).toBeLessThan(0.001);
  }
});

const LOUDEST_CHORDS: SampleName[][] = [
  ["kick", "snare", "crash", "woodblockHigh"],
  ["kick", "rimshot", "floorTom", "hhPedal", "cowbell"],
  ["kick", "snare", "tom1", "hhPedal", "stickClick"],
];

for (const samples of LOUDEST_CHORDS) {
  test(`${samples.join(", ")} do not clip together`, async ({ page }) => {
    expect(getPeak(await renderChord(page, samples))).toBeLessThan(1);
  });
}

test("a closed hi-hat chokes the open hi-hat", async ({ page }) => {
  const open: Sound = { sample: "hhOpen", startSec: 0 };
  const closed: Sound = { sample: "hhClosed", startSec: 0.1 };
  const getTailPeak = (frames: number[]) => getPeak(frames.slice(0.5 * SAMPLE_RATE_HZ));
  expect(getTailPeak(await renderSounds(page, [open], 0.6))).toBeGreaterThan(0.001);
  expect(getTailPeak(await renderSounds(page, [open, closed], 0.6))).toBe(0);
});

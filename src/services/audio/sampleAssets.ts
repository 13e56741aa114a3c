import cowbell from "@assets/samples/cowbell.wav";
import crash from "@assets/samples/crash.wav";
import crossStick from "@assets/samples/crossStick.wav";
import floorTom from "@assets/samples/floorTom.wav";
import hhClosed from "@assets/samples/hhClosed.wav";
import hhOpen from "@assets/samples/hhOpen.wav";
import hhPedal from "@assets/samples/hhPedal.wav";
import kick from "@assets/samples/kick.wav";
import ride from "@assets/samples/ride.wav";
import rideBell from "@assets/samples/rideBell.wav";
import rimshot from "@assets/samples/rimshot.wav";
import snare from "@assets/samples/snare.wav";
import stickClick from "@assets/samples/stickClick.wav";
import tom1 from "@assets/samples/tom1.wav";
import tom2 from "@assets/samples/tom2.wav";
import woodblockHigh from "@assets/samples/woodblockHigh.wav";
import woodblockLow from "@assets/samples/woodblockLow.wav";

import type { SampleName } from "@/domain/run/ports";

export const SAMPLE_ASSETS: Record<SampleName, number> = {
  kick,
  snare,
  rimshot,
  crossStick,
  hhClosed,
  hhOpen,
  hhPedal,
  tom1,
  tom2,
  floorTom,
  crash,
  ride,
  rideBell,
  stickClick,
  cowbell,
  woodblockHigh,
  woodblockLow,
};

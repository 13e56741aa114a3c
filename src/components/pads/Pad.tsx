import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { NoteheadIcon } from "@/components/staff";
import { Column, Row, Text } from "@/components/ui";
import type { Emitter } from "@/domain/events/emitter";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { applyOpacity, type ColorName, motion, radii, spacing, useTheme } from "@/theme";

import type { PadFrame } from "./padLayout";

const PAD_COLORS: Record<DrumVoice, ColorName> = {
  kick: "flame",
  snare: "primary",
  rimshot: "primary",
  crossStick: "primary",
  hhClosed: "brassText",
  hhOpen: "brassText",
  hhPedal: "brassText",
  tom1: "extra",
  tom2: "extra",
  floorTom: "extra",
  crash: "brassText",
  ride: "brassText",
  rideBell: "brassText",
};

const SHORT_LABELS: Record<DrumVoice, string> = {
  ...VOICE_LABELS,
  rimshot: "Rim",
  crossStick: "Stick",
  hhOpen: "Open",
  hhPedal: "Pedal",
  floorTom: "Floor",
  rideBell: "Bell",
};

const FILL_OPACITY = 0.14;
const FLASH_OPACITY = 0.38;
const MIN_LARGE_LABEL_WIDTH = 150;
const MIN_FULL_LABEL_WIDTH = 100;
const MIN_STACKED_HEIGHT = 72;

type PadProps = {
  frame: PadFrame;
  /** Emits the voice of every hit on any pad. */
  hits: Emitter<DrumVoice>;
  /** Called by a screen reader. Touches are handled by `Pads`. */
  onActivate: () => void;
};

function startFlash(opacity: SharedValue<number>) {
  "worklet";
  opacity.set(FLASH_OPACITY);
  // Nothing moves, and skipping the fade would remove the only visible feedback.
  opacity.set(withTiming(0, { duration: motion.normalMs, reduceMotion: ReduceMotion.Never }));
}

export function Pad({ frame, hits, onActivate }: PadProps) {
  const { voice, ...bounds } = frame;
  const { colors } = useTheme();
  const color = colors[PAD_COLORS[voice]];
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  useEffect(
    () =>
      hits.subscribe((hitVoice) => {
        if (hitVoice === voice) scheduleOnUI(startFlash, flashOpacity);
      }),
    [hits, voice, flashOpacity],
  );

  return (
    <View
      accessible
      role="button"
      aria-label={`${VOICE_LABELS[voice]} pad`}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onActivate}
      style={[styles.frame, bounds]}
    >
      <View
        style={[
          styles.pad,
          { borderColor: color, backgroundColor: applyOpacity(color, FILL_OPACITY) },
        ]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, flashStyle]} />
        <PadLabel frame={frame} color={color} />
      </View>
    </View>
  );
}

function PadLabel({ frame: { voice, width, height }, color }: { frame: PadFrame; color: string }) {
  const isLarge = width >= MIN_LARGE_LABEL_WIDTH;
  const isShortened = width < MIN_FULL_LABEL_WIDTH;
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const Stack = isStacked ? Column : Row;
  const smallVariant = isShortened ? "tabLabel" : "label";
  return (
    <Stack align="center" gap="xxs">
      {(isStacked || isLarge) && <NoteheadIcon voice={voice} size={22} color={color} />}
      <Text
        variant={isLarge ? "titleSmall" : smallVariant}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {(isShortened ? SHORT_LABELS : VOICE_LABELS)[voice]}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", padding: spacing.xs },
  pad: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.xl,
    borderWidth: 2,
    overflow: "hidden",
  },
});

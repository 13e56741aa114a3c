import { Column, Icon, Text } from "@/components/ui";
import { CALIBRATION_HIT_COUNT } from "@/domain/midi/calibration";
import { useWindowLayout } from "@/theme";

import type { ActiveInput } from "../hooks/useActiveInput";
import type { CalibrationPhase } from "../hooks/useCalibration";
import { CalibrationDial } from "./CalibrationDial";
import { PromptCard } from "./PromptCard";

export const LISTENING_TEXT = {
  title: "Play with the click",
  message: "Let four clicks go by, then hit once on every click. Trust your ears, not the screen.",
};

const REFUSAL_TEXT = {
  scattered: {
    title: "Too uneven to measure",
    message:
      "Those hits were too spread out, so nothing has changed. Relax into the click and try again.",
  },
  outOfRange: {
    title: "That was off the click",
    message:
      "Those hits were well ahead of the click or far behind it, so nothing has changed. Aim right on it and try again.",
  },
  interrupted: {
    title: "The click was interrupted",
    message: "Nothing has changed. Start again when you’re ready.",
  },
};

type CalibrationStatusProps = { phase: CalibrationPhase; hitCount: number; input: ActiveInput };

export function CalibrationStatus({ phase, hitCount, input }: CalibrationStatusProps) {
  switch (phase.status) {
    case "ready":
      return (
        <PromptCard
          title="Measure your sound delay"
          message={`Hit ${input.kind === "kit" ? "your snare" : "the pad"} with ${CALIBRATION_HIT_COUNT} clicks, so that slow headphones never count against you.`}
          illustration={
            <CalibrationDial hitCount={0} color="primary">
              <Icon name="ear-outline" size={52} color="primary" />
            </CalibrationDial>
          }
        />
      );
    case "listening":
      return (
        <PromptCard
          {...LISTENING_TEXT}
          illustration={
            <CalibrationDial hitCount={hitCount} color="primary">
              <DialFigure value={hitCount} unit={`of ${CALIBRATION_HIT_COUNT}`} />
            </CalibrationDial>
          }
        />
      );
    case "measured":
      return (
        <PromptCard
          title="Delay measured"
          message={
            input.calibrationMs === null || input.calibrationMs === phase.offsetMs
              ? "Save it and every hit is graded against the click as you hear it."
              : `Saving replaces your earlier ${input.calibrationMs} ms.`
          }
          illustration={
            <CalibrationDial hitCount={hitCount} color="perfect">
              <DialFigure value={phase.offsetMs} unit="ms" />
            </CalibrationDial>
          }
        />
      );
    default:
      return (
        <PromptCard
          {...REFUSAL_TEXT[phase.status]}
          illustration={
            <CalibrationDial hitCount={hitCount} color="late">
              <Icon name="refresh" size={52} color="late" />
            </CalibrationDial>
          }
        />
      );
  }
}

function DialFigure({ value, unit }: { value: number; unit: string }) {
  const { isTablet } = useWindowLayout();
  return (
    <Column accessible role="group" aria-label={`${value} ${unit}`} align="center">
      <Text variant={isTablet ? "score" : "displayLarge"}>{value}</Text>
      <Text variant="label" color="muted">
        {unit}
      </Text>
    </Column>
  );
}

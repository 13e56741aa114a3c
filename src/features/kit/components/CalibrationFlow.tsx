import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { Pads } from "@/components/pads/Pads";
import {
  Card,
  ListSection,
  Notice,
  ProgressBar,
  SwitchItem,
  Text,
  useAsyncAction,
} from "@/components/ui";
import { CALIBRATION_HIT_COUNT } from "@/domain/midi/calibration";
import { getRouteId } from "@/services/audioRoute/audioRoute";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveCalibration } from "@/store/kitSlice";
import { selectSettings, updateSettings } from "@/store/settingsSlice";
import { spacing, ThemeProvider } from "@/theme";

import { type ActiveInput, useActiveInput } from "../hooks/useActiveInput";
import { useCalibration } from "../hooks/useCalibration";
import { CalibrationSetup } from "./CalibrationSetup";
import { CalibrationStatus, LISTENING_TEXT } from "./CalibrationStatus";
import { type SetupAction, SetupColumns, SetupFrame } from "./SetupFrame";

type CalibrationFlowProps = { stepIndex: number | null; onDone: () => void };

/** Calibrates the active input on the current audio route. A change of either starts it anew. */
export function CalibrationFlow(props: CalibrationFlowProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const input = useActiveInput();
  return (
    <InputCalibration key={`${input.id} ${getRouteId(input.route)}`} input={input} {...props} />
  );
}

function InputCalibration({
  input,
  stepIndex,
  onDone,
}: CalibrationFlowProps & { input: ActiveInput }) {
  const dispatch = useAppDispatch();
  const { latencyOffsetMs } = useAppSelector(selectSettings);
  const [shouldResetOffset, setShouldResetOffset] = useState(true);
  const calibration = useCalibration();
  const { phase, hits, startAttempt } = calibration;

  const saving = useAsyncAction(async (offsetMs: number) => {
    await dispatch(
      saveCalibration({ inputId: input.id, routeId: getRouteId(input.route), offsetMs }),
    );
    if (shouldResetOffset && latencyOffsetMs !== 0)
      await dispatch(updateSettings({ latencyOffsetMs: 0 }));
    onDone();
  });

  function listActions(): SetupAction[] {
    if (phase.status === "listening") {
      return [{ label: "Cancel", variant: "secondary", onPress: calibration.cancelAttempt }];
    }
    if (phase.status === "measured") {
      return [
        { label: "Try again", variant: "secondary", onPress: startAttempt },
        { label: "Save", isLoading: saving.isPending, onPress: () => saving.run(phase.offsetMs) },
      ];
    }
    const start = {
      label: phase.status === "ready" ? "Calibrate" : "Try again",
      onPress: startAttempt,
    };
    return [{ label: "Not now", variant: "secondary", onPress: onDone }, start];
  }

  if (phase.status === "listening" && input.kind === "pads") {
    return (
      <SetupFrame stepIndex={stepIndex} actions={listActions()} isScrollable={false}>
        <Card
          title={LISTENING_TEXT.title}
          titleAccessory={
            <Text variant="rowTitle">
              {hits.length} of {CALIBRATION_HIT_COUNT}
            </Text>
          }
        >
          <ProgressBar value={hits.length} max={CALIBRATION_HIT_COUNT} label="Hits played" />
          <Text variant="bodySmall" color="muted">
            {LISTENING_TEXT.message}
          </Text>
        </Card>
        <ThemeProvider scheme="dark">
          <Card style={styles.padCard}>
            <Pads voices={["snare"]} onHit={calibration.addHit} />
          </Card>
        </ThemeProvider>
      </SetupFrame>
    );
  }

  return (
    <SetupFrame stepIndex={stepIndex} actions={listActions()}>
      <SetupColumns
        first={
          <>
            {calibration.hasAudioFailed && <AudioFailureNotice onRetry={startAttempt} />}
            {saving.hasFailed && (
              <Notice
                tone="danger"
                title="Couldn’t save the calibration"
                message="Free up some storage, then tap Save again."
              />
            )}
            <CalibrationStatus phase={phase} hitCount={hits.length} input={input} />
            {phase.status === "measured" && latencyOffsetMs !== 0 && (
              <ListSection>
                <SwitchItem
                  title="Reset my latency offset"
                  subtitle={`Your manual ${latencyOffsetMs} ms in Settings would add to this.`}
                  isOn={shouldResetOffset}
                  onChange={setShouldResetOffset}
                />
              </ListSection>
            )}
          </>
        }
        second={
          <CalibrationSetup
            input={input}
            isTestClickOn={calibration.isTestClickOn}
            onToggleTestClick={
              phase.status === "listening" ? undefined : calibration.toggleTestClick
            }
          />
        }
      />
    </SetupFrame>
  );
}

const styles = StyleSheet.create({
  padCard: { flex: 1, marginBottom: spacing.md, padding: spacing.md },
});

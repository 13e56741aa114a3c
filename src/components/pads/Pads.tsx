import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import {
  type ComponentRef,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import {
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { useMeasuredSize } from "@/components/ui";
import { createEmitter } from "@/domain/events/emitter";
import type { HitEvent } from "@/domain/grading/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import { useServices } from "@/services/ServicesContext";
import { resolveTimestamp } from "@/services/sourceTimestamp";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";
import { spacing } from "@/theme";

import { Pad } from "./Pad";
import { findPadAt, layoutPads } from "./padLayout";

const PAD_VELOCITY = 100;
const PAD_GAIN = 0.85;

export type PadsHandle = {
  /**
   * Android delivers every finger to the view under the first one. A screen forwards its touches
   * here, so that the pads still play while a hand rests outside them.
   */
  handleTouches: (event: GestureResponderEvent) => void;
};

type PadsProps = {
  voices: readonly DrumVoice[];
  onHit: (hit: HitEvent) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<PadsHandle>;
};

/**
 * On-screen drum pads that fill their parent. They sound once the screen has started the audio.
 * One view finds the pad of each touch by its position, because React Native has one responder at
 * a time and two pads with handlers of their own could not be hit together.
 */
export function Pads({ voices, onHit, style, ref }: PadsProps) {
  const { audio, clock } = useServices();
  const { isHapticsOn, isLeftHanded } = useAppSelector(selectSettings);
  const { onLayout, ...size } = useMeasuredSize();
  const [hits] = useState(() => createEmitter<DrumVoice>());
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const originRef = useRef({ pageX: 0, pageY: 0 });
  const timestampByTouchIdRef = useRef(new Map<string | number, number>());
  const frames = layoutPads(voices, size, isLeftHanded);

  function measureOrigin() {
    viewRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
      originRef.current = { pageX, pageY };
    });
  }

  function playPad(voice: DrumVoice, timestampMs: number) {
    audio.playSample(voice, PAD_GAIN);
    onHit({ voice, velocity: PAD_VELOCITY, timestampMs, source: "pad" });
    hits.emit(voice);
    if (isHapticsOn) void impactAsync(ImpactFeedbackStyle.Light);
  }

  function handleTouches({ nativeEvent }: GestureResponderEvent) {
    // iOS repeats all changed touches in one event for each view that was hit.
    const newTouches = nativeEvent.changedTouches.filter(
      ({ identifier, timestamp }) => timestampByTouchIdRef.current.get(identifier) !== timestamp,
    );
    if (newTouches.length === 0) return;
    const origin = originRef.current;
    for (const { identifier, timestamp, pageX, pageY } of newTouches) {
      timestampByTouchIdRef.current.set(identifier, timestamp);
      const frame = findPadAt(frames, pageX - origin.pageX, pageY - origin.pageY);
      if (frame) playPad(frame.voice, resolveTimestamp(timestamp, clock.getTimeMs()));
    }
  }

  useImperativeHandle(ref, () => ({ handleTouches }));
  // `onLayout` does not fire when only an ancestor moves, as after a change of the safe area.
  useLayoutEffect(measureOrigin);

  return (
    <View
      ref={viewRef}
      role="group"
      aria-label="Drum pads"
      style={[styles.pads, style]}
      onLayout={(event) => {
        onLayout(event);
        measureOrigin();
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={handleTouches}
    >
      {frames.map((frame) => (
        <Pad
          key={frame.voice}
          frame={frame}
          hits={hits}
          onActivate={() => playPad(frame.voice, clock.getTimeMs())}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the outer pads' padding, so that they align with the gutters.
  pads: { flex: 1, margin: -spacing.xs },
});

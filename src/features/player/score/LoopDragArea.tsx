import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  type PanGestureActiveEvent,
  usePanGesture,
} from "react-native-gesture-handler";

import { createBarRange } from "@/domain/lesson/barRange";
import type { BarRange } from "@/domain/lesson/types";

type LoopDragAreaProps = {
  findBarAt: (x: number, y: number) => number | undefined;
  /** Called when the finger lifts, so that the lines stay still under it. */
  onLoopChange: (loop: BarRange) => void;
  renderScore: (selection: BarRange | undefined) => ReactNode;
};

export function LoopDragArea({ findBarAt, onLoopChange, renderScore }: LoopDragAreaProps) {
  const [selection, setSelection] = useState<BarRange>();
  const startBarRef = useRef<number>(undefined);

  function getSelection({ x, y }: PanGestureActiveEvent) {
    const startBar = startBarRef.current;
    const endBar = findBarAt(x, y);
    return startBar === undefined || endBar === undefined
      ? undefined
      : createBarRange(startBar, endBar);
  }

  const drag = usePanGesture({
    testID: "staff-loop-drag",
    runOnJS: true,
    onBegin: ({ x, y }) => {
      startBarRef.current = findBarAt(x, y);
    },
    onUpdate: (event) => setSelection(getSelection(event)),
    onDeactivate: (event) => {
      setSelection(undefined);
      const loop = getSelection(event);
      if (loop && !event.canceled) onLoopChange(loop);
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {renderScore(selection)}
      </View>
    </GestureDetector>
  );
}

import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns the size of the view that receives `onLayout`, or zeros before its first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports a width of 0. Keeping the size avoids a redraw when it returns.
    if (width === 0) return;
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return { ...size, onLayout };
}

import type { ScreenProps } from "@/routes";

import { CalibrationFlow } from "../components/CalibrationFlow";

export function CalibrationScreen({ navigation }: ScreenProps<"Calibration">) {
  return <CalibrationFlow stepIndex={null} onDone={navigation.goBack} />;
}

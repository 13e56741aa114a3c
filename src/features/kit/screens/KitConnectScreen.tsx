import { useState } from "react";

import { getKitId } from "@/domain/midi/mapping";
import type { KitIdentity } from "@/domain/midi/types";
import type { ScreenProps } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { selectKitProfile } from "@/store/kitSlice";

import { BrandStep } from "../components/BrandStep";
import { CalibrationFlow } from "../components/CalibrationFlow";
import { DrumCheckStep } from "../components/DrumCheckStep";
import { PickKitStep } from "../components/PickKitStep";
import { useConnectedSource } from "../hooks/useKitState";

type Setup = { kit: KitIdentity; step: "drums" | "calibration" };

export function KitConnectScreen({ navigation, route }: ScreenProps<"KitConnect">) {
  const connectedSource = useConnectedSource();
  const [setup, setSetup] = useState<Setup | null>(
    route.params && connectedSource ? { kit: connectedSource, step: route.params.step } : null,
  );
  const profile = useAppSelector((state) => setup && selectKitProfile(state, getKitId(setup.kit)));

  // Without its kit, the calibration step would calibrate the pads.
  if (setup === null || (setup.step === "calibration" && !connectedSource)) {
    return <PickKitStep onConnected={(kit) => setSetup({ kit, step: "drums" })} />;
  }
  if (!profile) return <BrandStep kit={setup.kit} />;
  if (setup.step === "drums") {
    return (
      <DrumCheckStep kit={setup.kit} onDone={() => setSetup({ ...setup, step: "calibration" })} />
    );
  }
  return <CalibrationFlow stepIndex={2} onDone={navigation.goBack} />;
}

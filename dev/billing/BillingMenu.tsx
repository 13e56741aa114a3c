import { useState } from "react";

import { MenuSection } from "../menu/MenuSection";
import type { FakeBilling, StoreBehavior } from "./fakeBilling";

const BEHAVIORS: [StoreBehavior, string][] = [
  ["succeed", "Succeed"],
  ["cancel", "Cancel"],
  ["pending", "Stay pending"],
  ["fail", "Fail"],
  ["hang", "Never answer"],
];

export function BillingMenu({ billing }: { billing: FakeBilling }) {
  const [selectedBehavior, setSelectedBehavior] = useState(billing.getBehavior);
  return (
    <>
      <MenuSection
        title="Store answers"
        actions={BEHAVIORS.map(([behavior, label]) => ({
          label,
          isSelected: behavior === selectedBehavior,
          onPress() {
            billing.setBehavior(behavior);
            setSelectedBehavior(behavior);
          },
        }))}
      />
      <MenuSection
        title="Subscription"
        actions={[
          { label: "Start", onPress: billing.grantSubscription },
          { label: "Make restorable", onPress: billing.addRestorableSubscription },
          { label: "Expire", onPress: billing.expireSubscription },
        ]}
      />
    </>
  );
}

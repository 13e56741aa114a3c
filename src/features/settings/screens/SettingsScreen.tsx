import { AdaptiveColumns, Header, Notice, Screen } from "@/components/ui";
import { AccountSection } from "@/features/auth";
import { SubscriptionSection } from "@/features/billing";
import type { ScreenProps } from "@/routes";
import { useSettings } from "@/store/useSettings";

import { AboutSection } from "../components/AboutSection";
import { DeviceSection } from "../components/DeviceSection";
import { KitSection } from "../components/KitSection";
import { PracticeSection } from "../components/PracticeSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { settings, changeSettings, hasChangeFailed } = useSettings();
  const sectionProps = { settings, onChange: changeSettings };
  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      footer={
        hasChangeFailed && (
          <Notice
            tone="danger"
            message="That change wasn’t saved. Free up some storage and try again."
          />
        )
      }
    >
      <AdaptiveColumns
        first={
          <>
            <AccountSection />
            <SubscriptionSection />
            <KitSection {...sectionProps} />
          </>
        }
        second={
          <>
            <PracticeSection {...sectionProps} />
            <DeviceSection {...sectionProps} />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}

import { useState } from "react";
import { Platform } from "react-native";

import { Icon, Sheet, Touchable } from "@/components/ui";
import { createStylesHook, radii, sizes } from "@/theme";

import { BillingMenu } from "../billing/BillingMenu";
import type { StandIns } from "../devServices";
import { HistoryMenu } from "../history/HistoryMenu";
import { KitMenu } from "../midi/KitMenu";
import { useTestHandle } from "./useTestHandle";

/** A tab at the screen's right edge, which opens the controls of the stand-ins. */
export function DevTools({ standIns }: { standIns: StandIns }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  useTestHandle(standIns);
  if (window.stickwiseOptions?.isMenuHidden) return null;

  return (
    <>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="construct" size={13} color="onGrade" />
      </Touchable>
      <Sheet isVisible={isOpen} title="Dev menu" onClose={() => setIsOpen(false)}>
        {Platform.OS === "web" && (
          <KitMenu kit={standIns.scriptedKit} audioRoute={standIns.audioRoute} />
        )}
        <BillingMenu billing={standIns.billing} />
        <HistoryMenu />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: "absolute",
    top: "30%",
    right: 0,
    width: 20,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.extra,
  },
}));

import { Platform } from "react-native";

import { ListItem, ListSection } from "@/components/ui";

import { TRANSPORTS } from "../kitText";

const ADAPTER_ADVICE =
  Platform.OS === "ios"
    ? "A Lightning iPhone or iPad also needs a USB camera adapter."
    : "A USB-A cable also needs an OTG adapter, and some phones have an OTG switch in settings.";

export function ConnectionHelp() {
  return (
    <ListSection title="How to connect">
      <ListItem
        icon={TRANSPORTS.usb.icon}
        title="USB cable"
        subtitle={`Use the module’s square “USB to computer” socket, with a USB-B to USB-C cable. ${ADAPTER_ADVICE}`}
      />
      <ListItem
        icon={TRANSPORTS.bluetooth.icon}
        title="Bluetooth MIDI"
        subtitle="Switch on Bluetooth MIDI in the module’s menu, then scan. Bluetooth audio is separate: it carries music, not your hits."
      />
      <ListItem
        icon="ellipsis-horizontal-circle-outline"
        title="Round 5-pin socket"
        subtitle="Use a USB MIDI interface, with its MIDI IN plug in the module’s MIDI OUT."
      />
    </ListSection>
  );
}

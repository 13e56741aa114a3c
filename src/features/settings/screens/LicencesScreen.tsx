import { useDeferredValue, useState } from "react";

import { Header, ListItem, ListSection, Screen, Sheet, Text } from "@/components/ui";
import type { ScreenProps } from "@/routes";

import type { LicenceNotice } from "../licenceNotice";
import { LICENCE_SECTIONS } from "../licences.generated";

/** Fills the tallest window. The other rows of a section follow in a transition. */
const INITIAL_ROW_COUNT = 16;

export function LicencesScreen({ navigation }: ScreenProps<"Licences">) {
  const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null);
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  return (
    <Screen width="reading" header={<Header title="Licences" onBack={navigation.goBack} />}>
      <Text color="muted">
        Stickwise is built with these recordings, fonts and libraries. Thank you to everyone who
        made them.
      </Text>
      {LICENCE_SECTIONS.map(({ title, notices }) => (
        <ListSection key={title} title={title}>
          {notices.slice(0, rowCount).map((notice) => (
            <ListItem
              key={notice.name}
              title={notice.name}
              subtitle={notice.licence}
              onPress={() => setOpenNotice(notice)}
            />
          ))}
        </ListSection>
      ))}
      {openNotice && (
        <Sheet isVisible title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="bodySmall" selectable>
            {openNotice.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

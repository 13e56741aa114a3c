import { Column, IconButton, LargeHeader, Row } from "@/components/ui";
import { formatLongDate } from "@/domain/progress/dates";
import { KitChip } from "@/features/kit";
import { useToday } from "@/features/progress";
import { useStackNavigation } from "@/routes";
import { useWindowLayout } from "@/theme";

export function HomeHeader() {
  const navigation = useStackNavigation();
  const today = useToday();
  const { hasTwoColumns } = useWindowLayout();
  return (
    <Column>
      <LargeHeader
        eyebrow={formatLongDate(today)}
        title="Ready to play?"
        trailing={
          <Row gap="sm">
            {hasTwoColumns && <KitChip />}
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate("Settings")}
            />
          </Row>
        }
      />
      {!hasTwoColumns && (
        <Row>
          <KitChip />
        </Row>
      )}
    </Column>
  );
}

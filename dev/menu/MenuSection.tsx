import { Chip, Column, Row, Text } from "@/components/ui";

type MenuAction = { label: string; onPress: () => void; isSelected?: boolean };

export function MenuSection({ title, actions }: { title: string; actions: MenuAction[] }) {
  return (
    <Column>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      <Row isWrapping gap="xs">
        {actions.map((action) => (
          <Chip key={action.label} {...action} />
        ))}
      </Row>
    </Column>
  );
}

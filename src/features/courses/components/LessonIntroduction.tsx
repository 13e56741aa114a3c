import { View } from "react-native";

import { SymbolDrawing } from "@/components/staff";
import { Column, IconBadge, Row, Text } from "@/components/ui";
import { SYMBOL_GLOSSARY } from "@/content/symbolGlossary";
import type { CatalogLesson } from "@/content/types";
import { createStylesHook, radii } from "@/theme";

export function LessonIntroduction({ lesson }: { lesson: CatalogLesson }) {
  const styles = useStyles();
  const { idea, counting, mistake, newSymbols } = lesson.introduction;
  return (
    <Column gap="lg">
      <Text variant="bodyLarge">{idea}</Text>
      {newSymbols.length > 0 && (
        <Column gap="sm">
          <Text variant="overline" color="muted" role="heading">
            New on the staff
          </Text>
          {newSymbols.map((symbol) => (
            <Row key={symbol} gap="md">
              <View style={styles.drawing}>
                <SymbolDrawing symbol={symbol} />
              </View>
              <Explanation
                title={SYMBOL_GLOSSARY[symbol].name}
                text={SYMBOL_GLOSSARY[symbol].meaning}
              />
            </Row>
          ))}
        </Column>
      )}
      <Row gap="md" align="flex-start">
        <IconBadge icon="chatbubble-ellipses-outline" />
        <Explanation title="How to count it" text={counting} />
      </Row>
      <Row gap="md" align="flex-start">
        <IconBadge icon="eye-outline" tone="warning" />
        <Explanation title="The usual mistake" text={mistake} />
      </Row>
    </Column>
  );
}

function Explanation({ title, text }: { title: string; text: string }) {
  return (
    <Column flex={1}>
      <Text variant="rowTitle">{title}</Text>
      <Text color="muted">{text}</Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  drawing: { borderRadius: radii.md, backgroundColor: colors.inset, overflow: "hidden" },
}));

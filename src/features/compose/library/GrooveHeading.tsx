import { Column, Text } from "@/components/ui";
import type { CompositionContent } from "@/domain/composition/types";

import { describeGroove } from "../labels";

export function GrooveHeading({ title, content }: { title: string; content: CompositionContent }) {
  return (
    <Column flex={1}>
      <Text variant="titleSmall" role="heading">
        {title}
      </Text>
      <Text variant="bodySmall" color="muted">
        {describeGroove(content)}
      </Text>
    </Column>
  );
}

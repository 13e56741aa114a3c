import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, IconButton, Row, Text } from "@/components/ui";
import { findLesson } from "@/content/catalog";
import { getPlayedBpm } from "@/domain/run/tempo";
import { formatCoursePosition } from "@/features/courses";
import { useStackNavigation } from "@/routes";
import { sizes } from "@/theme";

import { useDeferredSnapshot } from "../hooks/useDeferredSnapshot";
import type { Player } from "../hooks/usePlayer";

type PlayerHeaderProps = {
  player: Player;
  /** Shows the bar and tempo under the title, instead of the course. */
  hasPosition?: boolean;
  children: ReactNode;
};

export function PlayerHeader({ player, hasPosition, children }: PlayerHeaderProps) {
  const navigation = useStackNavigation();
  const { id, title } = player.lesson;
  const catalogLesson = findLesson(id);
  const origin = catalogLesson ? formatCoursePosition(catalogLesson) : "Your groove";
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="close" label="Close lesson" onPress={navigation.goBack} />
      <Column flex={1}>
        <Text
          variant="titleSmall"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </Text>
        <Text variant="bodySmall" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {hasPosition ? <Position player={player} /> : origin}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

function Position({ player: { lesson, run } }: { player: Player }) {
  const { bar, tempoPct } = useDeferredSnapshot(run.position);
  return `Bar ${bar} of ${lesson.bars} · ${Math.round(getPlayedBpm(lesson.bpm, tempoPct))} BPM`;
}

const styles = StyleSheet.create({ header: { minHeight: sizes.header } });

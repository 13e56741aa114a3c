import { StyleSheet } from "react-native";

import { Column, Icon, Row, Text } from "@/components/ui";
import { COURSES, LESSONS } from "@/content/catalog";
import { GRADING_WINDOWS } from "@/domain/grading/profiles";
import { spacing } from "@/theme";

const BENEFITS = [
  `All ${COURSES.length} courses and ${LESSONS.length} lessons`,
  `Expert grading, down to ${GRADING_WINDOWS.expert.perfectMs}\u00A0ms`,
  "Unlimited saved grooves",
];

export function ProBenefits() {
  return (
    <Column gap="sm" style={styles.list}>
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon name="checkmark-circle" color="perfect" />
          <Text variant="bodyLarge" style={styles.benefit}>
            {benefit}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xs }, benefit: { flex: 1 } });

import { StyleSheet } from "react-native";

import { Card, Column, Row, Text } from "@/components/ui";
import { COURSES } from "@/content/catalog";

export function CourseLibrary() {
  return (
    <Card title="The whole library">
      <Row isWrapping gap="md" align="flex-start">
        {COURSES.map((course) => (
          <Column key={course.id} style={styles.course}>
            <Text variant="overline" color="muted">
              Course {course.order}
            </Text>
            <Text weight="semibold">{course.title}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ course: { flexBasis: "45%", flexGrow: 1 } });

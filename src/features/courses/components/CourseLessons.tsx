import { Fragment } from "react";

import { Button, Divider } from "@/components/ui";
import { getLesson } from "@/content/catalog";
import type { CatalogCourse } from "@/content/types";
import { getLessonState, isProLocked } from "@/domain/lesson/progression";
import { useStackNavigation } from "@/routes";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

import { useOpenLesson } from "../hooks/useOpenLesson";
import { LessonRow } from "./LessonRow";

export function CourseLessons({ course }: { course: CatalogCourse }) {
  const navigation = useStackNavigation();
  const openLesson = useOpenLesson();
  const isPro = useAppSelector(selectIsPro);
  const lessons = course.lessonIds.map(getLesson);
  const firstLockedLesson = useAppSelector((state) =>
    lessons.find((lesson) => getLessonState(lesson, selectProgressByLesson(state)) === "locked"),
  );
  const firstProLesson = lessons.find((lesson) => isProLocked(lesson, isPro));
  return (
    <>
      {lessons.map((lesson) => (
        <Fragment key={lesson.id}>
          {lesson === firstProLesson && (
            <>
              <Divider />
              <Button
                variant="text"
                icon="headset-outline"
                label="Preview the Pro lessons"
                onPress={() => navigation.navigate("LessonPreview", { lessonId: lesson.id })}
              />
            </>
          )}
          <LessonRow
            lesson={lesson}
            isNextToUnlock={lesson === firstLockedLesson}
            onPress={() => openLesson(lesson)}
          />
        </Fragment>
      ))}
    </>
  );
}

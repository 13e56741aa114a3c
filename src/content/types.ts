import type { TimeSignature } from "@/domain/lesson/meter";
import type { Course, Lesson } from "@/domain/lesson/types";
import type { NotationSymbol } from "@/domain/notation/symbols";

type Introduction = {
  idea: string;
  counting: string;
  mistake: string;
  /** The symbols that no earlier lesson of the catalog shows. */
  newSymbols?: NotationSymbol[];
};

/** A lesson as a teacher writes it. See docs/lessons.md. */
export type LessonSource = Introduction &
  Pick<Lesson, "title" | "bpm" | "phraseBars"> & {
    /** The new idea in a few words, for lists. */
    focus: string;
    /** Defaults to 4/4. */
    timeSig?: TimeSignature;
    /** The bar that shows the new idea best. Defaults to 1. */
    previewBar?: number;
    steps: string;
  };

export type CourseSource = Pick<Course, "id" | "title"> & {
  /** What the course covers, in a few words. */
  focus: string;
  /** What the learner can do after the course. */
  achievement: string;
  /** Position, from 1, of the lesson whose preview bar illustrates the course. */
  previewLessonOrder: number;
  lessons: LessonSource[];
};

export type CatalogLesson = Lesson & {
  courseId: string;
  focus: string;
  previewBar: number;
  introduction: Required<Introduction>;
};

export type CatalogCourse = Course & Omit<CourseSource, "lessons">;

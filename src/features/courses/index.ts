export { Celebration, CourseCelebration } from "./components/CourseCelebration";
export { CourseLessons } from "./components/CourseLessons";
export { CourseSummary } from "./components/CourseSummary";
export { LessonIntroductionSheet } from "./components/LessonIntroductionSheet";
export { useOpenLesson } from "./hooks/useOpenLesson";
export { formatCoursePosition, formatLessonDetails } from "./lessonLabels";
export { CoursesScreen } from "./screens/CoursesScreen";
export { LessonPreviewScreen } from "./screens/LessonPreviewScreen";

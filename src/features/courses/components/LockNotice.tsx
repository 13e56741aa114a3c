import { Notice } from "@/components/ui";
import { getLesson } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";
import { PASS_ACCURACY } from "@/domain/grading/score";

type LockNoticeProps = { lesson: CatalogLesson; isLocked: boolean; needsPro: boolean };

/** Says what opens a lesson. Renders nothing for a lesson that can be played. */
export function LockNotice({ lesson, isLocked, needsPro }: LockNoticeProps) {
  if (isLocked && lesson.prerequisiteId) {
    const { order, title } = getLesson(lesson.prerequisiteId);
    return (
      <Notice
        icon="lock-closed"
        title={needsPro ? `Opens with Pro, after lesson ${order}` : `Opens after lesson ${order}`}
        message={`Score ${PASS_ACCURACY}% at full tempo on “${title}”.`}
      />
    );
  }
  if (!needsPro) return null;
  return (
    <Notice
      icon="lock-closed"
      title="Opens with Pro"
      message="You can play this lesson as soon as you subscribe."
    />
  );
}

import { StaffPreview } from "@/components/staff";
import { Button, Column, HeroCard, type IconName, Text } from "@/components/ui";
import { FREE_LESSON_COUNT, LESSONS } from "@/content/catalog";
import { formatCoursePosition, formatLessonDetails, useOpenLesson } from "@/features/courses";
import { useTheme, useWindowLayout } from "@/theme";

import type { NextLessonState } from "../homeState";

type CardContent = { overline: string; message?: string; action: string; icon: IconName };

const CONTENT_BY_KIND: Record<NextLessonState["kind"], CardContent> = {
  firstLaunch: { overline: "Start here", action: "Play lesson", icon: "play" },
  nextLesson: { overline: "Up next", action: "Play lesson", icon: "play" },
  freeLessonsPassed: {
    overline: "Up next",
    message: `You’ve passed all ${FREE_LESSON_COUNT} free lessons, and you can play a rock beat. Pro opens ${LESSONS.length - FREE_LESSON_COUNT} more.`,
    action: "Continue with Pro",
    icon: "lock-open",
  },
  lapsed: { overline: "Up next", action: "Renew Pro to continue", icon: "lock-open" },
  unconfirmed: { overline: "Up next", action: "Restore Pro to continue", icon: "lock-open" },
};

export function NextLessonCard({ kind, lesson }: NextLessonState) {
  const { colors } = useTheme();
  const { isTablet, isLandscapePhone } = useWindowLayout();
  const openLesson = useOpenLesson();
  const { overline, message, action, icon } = CONTENT_BY_KIND[kind];
  const button = (
    <Button variant="brass" icon={icon} label={action} onPress={() => openLesson(lesson)} />
  );
  // A phone in landscape shows only the top of the card without scrolling.
  const isButtonFirst = isLandscapePhone;
  return (
    <HeroCard>
      <Column gap={isTablet ? "md" : "sm"}>
        <Column gap="xxs">
          <Text variant="overline" color="brass">
            {overline} · {formatCoursePosition(lesson)}
          </Text>
          <Text variant="titleLarge" color="onHero" role="heading">
            {lesson.title}
          </Text>
          <Text variant="bodySmall" color="onHeroMuted">
            {formatLessonDetails(lesson)}
          </Text>
        </Column>
        {isButtonFirst && button}
        <StaffPreview
          pattern={lesson}
          bar={lesson.previewBar}
          height={isTablet ? 140 : 100}
          color={colors.onHero}
          hasClef
        />
        {isTablet && <Text color="onHeroMuted">{lesson.introduction.idea}</Text>}
        {message !== undefined && <Text color="onHero">{message}</Text>}
        {!isButtonFirst && button}
      </Column>
    </HeroCard>
  );
}

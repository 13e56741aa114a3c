import { Column, Row, Stars, Text } from "@/components/ui";
import type { StoredSession } from "@/database/history";
import { formatAccuracy, PROFILE_LABELS } from "@/domain/grading/labels";
import { getStars } from "@/domain/grading/score";
import { formatBarRange } from "@/domain/lesson/barRange";
import { formatTimeOfDay } from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import type { PracticeSession } from "@/domain/progress/types";
import { FULL_TEMPO_PCT } from "@/domain/run/tempo";

import { SessionSyncStatus } from "./SessionSyncStatus";

function describeOptions({ bpm, tempoPct, profile }: PracticeSession): string {
  const tempo = tempoPct === FULL_TEMPO_PCT ? `${bpm} BPM` : `${bpm} BPM (${tempoPct}%)`;
  return `${tempo} · ${PROFILE_LABELS[profile]}`;
}

function describeTime({ startedAt, durationSec, loopBars }: PracticeSession): string {
  const time = `${formatTimeOfDay(startedAt)} · ${formatDuration(durationSec)}`;
  if (!loopBars?.length) return time;
  const range = { firstBar: Math.min(...loopBars), lastBar: Math.max(...loopBars) };
  return `${time} · ${formatBarRange(range)} looped`;
}

export function SessionRow({ session, ...syncState }: StoredSession) {
  return (
    <Column gap="xs">
      <Row accessible gap="md">
        <Column flex={1}>
          <Text variant="rowTitle">{session.lessonTitle}</Text>
          <Text variant="bodySmall">{describeOptions(session)}</Text>
          <Text variant="caption" color="muted">
            {describeTime(session)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="title">{formatAccuracy(session.accuracy)}</Text>
          <Stars count={getStars(session.accuracy)} />
        </Column>
      </Row>
      <SessionSyncStatus {...syncState} />
    </Column>
  );
}

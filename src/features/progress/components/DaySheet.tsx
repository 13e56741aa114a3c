import { Fragment, useCallback } from "react";

import { Chip, Divider, LoadingState, Notice, Row, Sheet } from "@/components/ui";
import type { Sql } from "@/database/database";
import { listDaySessions, type StoredSession } from "@/database/history";
import { sumBy } from "@/domain/math/sum";
import { formatLongDate, type LocalDate } from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import { getDayStatus } from "@/domain/progress/streaks";
import { formatCount } from "@/domain/text/formatCount";

import { useHistoryQuery } from "../hooks/useHistoryQuery";
import { SessionRow } from "./SessionRow";

export function DaySheet({ date, onClose }: { date: LocalDate; onClose: () => void }) {
  const { data, hasFailed, retry } = useHistoryQuery(
    useCallback((sql: Sql, ownerId: string) => listDaySessions(sql, ownerId, date), [date]),
  );
  return (
    <Sheet isVisible title={formatLongDate(date)} onClose={onClose}>
      {data && <SessionList storedSessions={data} />}
      {!data && !hasFailed && <LoadingState label="Loading sessions" />}
      {hasFailed && (
        <Notice
          tone="danger"
          message="Couldn’t load this day’s sessions."
          action={{ label: "Try again", onPress: retry }}
        />
      )}
    </Sheet>
  );
}

function SessionList({ storedSessions }: { storedSessions: StoredSession[] }) {
  const durationSec = sumBy(storedSessions, ({ session }) => session.durationSec);
  return (
    <>
      <Row gap="sm" isWrapping>
        <Chip icon="time-outline" label={formatDuration(durationSec)} />
        <Chip icon="musical-notes-outline" label={formatCount(storedSessions.length, "session")} />
        {getDayStatus(durationSec) === "goalReached" && (
          <Chip icon="flame" iconColor="flame" label="Streak day" />
        )}
      </Row>
      {storedSessions.map((storedSession) => (
        <Fragment key={storedSession.session.id}>
          <Divider />
          <SessionRow {...storedSession} />
        </Fragment>
      ))}
    </>
  );
}

import { useState } from "react";

import { Card, SegmentedControl, Text } from "@/components/ui";
import { formatAccuracy, PROFILE_LABELS } from "@/domain/grading/labels";
import { PROFILES } from "@/domain/grading/profiles";
import { getAccuracyAxis, getLatestAccuracy } from "@/domain/progress/accuracyTrend";
import type { LocalDate } from "@/domain/progress/dates";
import type { History } from "@/domain/progress/history";
import { listTrendWeeks, type ProfileFilter } from "@/domain/progress/weeks";

import { AccuracyChart } from "./AccuracyChart";
import { EmptyChart } from "./EmptyChart";
import { WeekChartFrame } from "./WeekChartFrame";

const FILTER_OPTIONS: { value: ProfileFilter; label: string }[] = [
  { value: "all", label: "All" },
  ...PROFILES.map((value) => ({ value, label: PROFILE_LABELS[value] })),
];

export function AccuracyCard({ history, today }: { history: History; today: LocalDate }) {
  const [filter, setFilter] = useState<ProfileFilter>("all");
  const weeks = listTrendWeeks(history, today, filter);
  const latest = getLatestAccuracy(weeks);
  const filterName = filter === "all" ? "practice" : `${PROFILE_LABELS[filter]} runs`;

  return (
    <Card title="Accuracy by week" titleAccessory={latest && <LatestAccuracy {...latest} />}>
      {latest ? (
        <WeekChartFrame
          weeks={weeks}
          axis={getAccuracyAxis(weeks)}
          describeWeek={({ accuracy }) =>
            accuracy === null ? "no practice" : formatAccuracy(accuracy)
          }
          renderChart={(size) => <AccuracyChart weeks={weeks} {...size} />}
        />
      ) : (
        <EmptyChart message={`No ${filterName} in the last ${weeks.length} weeks.`} />
      )}
      {latest?.change === null && (
        <Text variant="bodySmall" color="muted">
          One more week of practice shows your trend.
        </Text>
      )}
      <SegmentedControl
        label="Profile"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </Card>
  );
}

function formatChange(change: number): string {
  if (change === 0) return "steady";
  return change > 0 ? `up ${change}` : `down ${-change}`;
}

function LatestAccuracy({ accuracy, change }: { accuracy: number; change: number | null }) {
  return (
    <Text
      variant="label"
      weight="bold"
      color={change !== null && change > 0 ? "perfect" : "heading"}
    >
      {formatAccuracy(accuracy)}
      {change !== null && ` · ${formatChange(change)}`}
    </Text>
  );
}

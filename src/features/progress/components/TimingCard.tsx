import { DrumTimingChart } from "@/components/timing/DrumTimingChart";
import { Card, Text } from "@/components/ui";
import { formatWeek, type LocalDate } from "@/domain/progress/dates";
import type { History } from "@/domain/progress/history";

/** Shows the last practised week, against the practised week before it. */
export function TimingCard({ history, today }: { history: History; today: LocalDate }) {
  const [week, previousWeek] = history.drumWeeks;
  if (!week) return null;
  const weekName = formatWeek(week.weekStart, today);
  const comparison = previousWeek ? `, against ${formatWeek(previousWeek.weekStart, today)}` : "";
  return (
    <Card title="Timing by drum">
      <DrumTimingChart timings={week.timings} previousTimings={previousWeek?.timings} />
      <Text variant="caption" color="muted">
        Your average for {weekName}
        {comparison}. A narrower band means steadier hits.
      </Text>
    </Card>
  );
}

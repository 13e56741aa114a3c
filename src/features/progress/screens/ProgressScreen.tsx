import { memo, useDeferredValue, useState } from "react";

import { AdaptiveColumns, Deferred, LargeHeader, Screen } from "@/components/ui";
import type { LocalDate } from "@/domain/progress/dates";
import type { History } from "@/domain/progress/history";
import { selectHistory } from "@/store/historySlice";
import { useAppSelector } from "@/store/hooks";

import { AccuracyCard } from "../components/AccuracyCard";
import { CalendarCard } from "../components/CalendarCard";
import { DaySheet } from "../components/DaySheet";
import { EmptyProgress } from "../components/EmptyProgress";
import { MinutesCard } from "../components/MinutesCard";
import { TimingCard } from "../components/TimingCard";
import { TotalsCard } from "../components/TotalsCard";
import { useToday } from "../hooks/useToday";

export function ProgressScreen() {
  const history = useAppSelector(selectHistory);
  // This tab stays mounted, and its charts must not delay Results when a run is saved.
  const deferredHistory = useDeferredValue(history);
  return (
    <Screen header={<LargeHeader title="Progress" />}>
      {history.firstDate === null ? (
        <EmptyProgress />
      ) : (
        <ProgressCards history={deferredHistory} firstDate={history.firstDate} />
      )}
    </Screen>
  );
}

type ProgressCardsProps = { history: History; firstDate: LocalDate };

const ProgressCards = memo(function ProgressCards({ history, firstDate }: ProgressCardsProps) {
  const today = useToday();
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  return (
    <>
      <TotalsCard today={today} />
      <AdaptiveColumns
        first={
          <>
            <AccuracyCard history={history} today={today} />
            <TimingCard history={history} today={today} />
          </>
        }
        second={
          <Deferred>
            <CalendarCard firstDate={firstDate} today={today} onOpenDay={setOpenDate} />
            <MinutesCard history={history} today={today} />
          </Deferred>
        }
      />
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
});

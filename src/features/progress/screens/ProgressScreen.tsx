import { useState } from "react";

import { AdaptiveColumns, LargeHeader, Screen } from "@/components/ui";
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
  return (
    <Screen header={<LargeHeader title="Progress" />}>
      {history.firstDate === null ? (
        <EmptyProgress />
      ) : (
        <ProgressCards history={history} firstDate={history.firstDate} />
      )}
    </Screen>
  );
}

function ProgressCards({ history, firstDate }: { history: History; firstDate: LocalDate }) {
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
          <>
            <CalendarCard firstDate={firstDate} today={today} onOpenDay={setOpenDate} />
            <MinutesCard history={history} today={today} />
          </>
        }
      />
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
}

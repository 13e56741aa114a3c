import { useAppDispatch } from "@/store/hooks";

import { MenuSection } from "../menu/MenuSection";
import { addSampleHistory } from "./sampleHistory";

export function HistoryMenu() {
  const dispatch = useAppDispatch();
  return (
    <MenuSection
      title="Add ten weeks of practice"
      actions={[4, 15].map((passedLessonCount) => ({
        label: `${passedLessonCount} lessons passed`,
        onPress: () => dispatch(addSampleHistory({ passedLessonCount })),
      }))}
    />
  );
}

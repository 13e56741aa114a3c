import { useState } from "react";

import { LargeHeader, Screen } from "@/components/ui";
import type { PageStepCount } from "@/domain/composition/grid";
import { selectUser } from "@/store/accountSlice";
import { selectDraftOpenCount } from "@/store/editorSlice";
import { useAppSelector } from "@/store/hooks";

import { Editor } from "../components/Editor";
import { SignInPrompt } from "../components/SignInPrompt";

export function ComposeScreen() {
  const user = useAppSelector(selectUser);
  const openCount = useAppSelector(selectDraftOpenCount);
  const [pageStepCount, setPageStepCount] = useState<PageStepCount>(16);

  if (!user) {
    return (
      <Screen header={<LargeHeader title="Compose" />}>
        <SignInPrompt reason="compose" />
      </Screen>
    );
  }
  // Another account or draft starts at bar 1, stopped, without the previous one's errors.
  return (
    <Editor
      key={`${user.id}:${openCount}`}
      pageStepCount={pageStepCount}
      onPageStepCountChange={setPageStepCount}
    />
  );
}

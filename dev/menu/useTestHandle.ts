import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { CompositionDraft } from "@/domain/composition/versions";
import type { RunRecord } from "@/domain/progress/types";
import { saveComposition, type SaveOutcome } from "@/store/compositionEdits";
import { useAppStore } from "@/store/hooks";
import { saveRun } from "@/store/runs";
import type { AppStore } from "@/store/store";

import type { StandIns } from "../devServices";
import { addSampleHistory, type SampleHistoryOptions } from "../history/sampleHistory";

type TestHandle = StandIns & {
  store: AppStore;
  openScreen(name: string, params?: object): void;
  goBack(): void;
  addSampleHistory(options: SampleHistoryOptions): Promise<void>;
  saveRun(record: RunRecord): Promise<void>;
  saveComposition(draft: CompositionDraft): Promise<SaveOutcome>;
};

declare global {
  interface Window {
    /** Set by a browser test before the bundle loads. */
    stickwiseOptions?: { apiUrl?: string; isMenuHidden: boolean };
    stickwiseDev: TestHandle;
  }
}

/** Exposes the stand-ins to browser tests as `window.stickwiseDev`. */
export function useTestHandle(standIns: StandIns) {
  const navigation = useNavigation();
  const store = useAppStore();
  useEffect(() => {
    window.stickwiseDev = {
      ...standIns,
      store,
      addSampleHistory: (options) => store.dispatch(addSampleHistory(options)),
      saveRun: (record) => store.dispatch(saveRun(record)),
      saveComposition: (draft) => store.dispatch(saveComposition(draft)),
      goBack: () => navigation.goBack(),
      openScreen: (name, params) => navigation.dispatch(CommonActions.navigate(name, params)),
    };
  }, [navigation, standIns, store]);
}

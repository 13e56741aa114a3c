import { useState } from "react";

import type { Settings } from "@/domain/settings/settings";

import { useAppDispatch, useAppSelector } from "./hooks";
import { selectSettings, updateSettings } from "./settingsSlice";

/** `hasChangeFailed` is true when the latest change could not be stored and was reverted. */
export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [hasChangeFailed, setHasChangeFailed] = useState(false);

  function changeSettings(changes: Partial<Settings>) {
    setHasChangeFailed(false);
    dispatch(updateSettings(changes)).catch(() => setHasChangeFailed(true));
  }

  return { settings, changeSettings, hasChangeFailed };
}

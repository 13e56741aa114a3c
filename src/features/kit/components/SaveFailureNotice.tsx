import { Notice } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveKitData, selectHasKitSaveFailed } from "@/store/kitSlice";

/** Renders nothing unless the latest change to kits or calibrations could not be stored. */
export function SaveFailureNotice() {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectHasKitSaveFailed)) return null;
  return (
    <Notice
      tone="danger"
      title="Couldn’t save your set-up"
      message="It works until you close Stickwise. Free up some storage, then save again."
      action={{ label: "Save again", onPress: () => void dispatch(saveKitData()) }}
    />
  );
}

import { Notice } from "@/components/ui";
import type { RunResult } from "@/domain/run/result";
import { formatCount } from "@/domain/text/formatCount";

type InputNoticesProps = { result: RunResult; onOpenKit: () => void };

/** Explains the notes from the kit that were left out of the score. */
export function InputNotices({
  result: { strayCount, falseTriggerCount },
  onOpenKit,
}: InputNoticesProps) {
  return (
    <>
      {strayCount > 0 && (
        <Notice
          icon="help-circle"
          title={`${formatCount(strayCount, "stray hit")} not graded`}
          message="Your kit has a pad that isn’t assigned to a drum yet."
          action={{ label: "Assign your pads", onPress: onOpenKit }}
        />
      )}
      {falseTriggerCount > 0 && (
        <Notice
          title={`${formatCount(falseTriggerCount, "false trigger")} ignored`}
          message="A bouncing beater, or one pad shaking another, costs you nothing. If it happens a lot, raise that pad’s threshold on your module."
        />
      )}
    </>
  );
}

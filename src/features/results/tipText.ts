import { MIN_VOICE_OFFSET_MS } from "@/domain/coaching/timingFaults";
import { findFocusBar, type TipAction } from "@/domain/coaching/tipAction";
import type { Fault, Tip } from "@/domain/coaching/types";
import { formatAccuracy, formatOffset, PROFILE_LABELS } from "@/domain/grading/labels";
import { countExpectedNotes } from "@/domain/grading/score";
import { formatBarRange } from "@/domain/lesson/barRange";
import type { Lesson } from "@/domain/lesson/types";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import type { RunResult } from "@/domain/run/result";
import { formatCount } from "@/domain/text/formatCount";

export type TipText = { title: string; advice: string; actionLabel: string };

type Explanation = Omit<TipText, "actionLabel">;

function formatVoice(voice: DrumVoice): string {
  return VOICE_LABELS[voice].toLowerCase();
}

/** Returns a drum that was on time and that is written together with `voice` throughout `bar`. */
function findReferenceVoice(lesson: Lesson, result: RunResult, voice: DrumVoice, bar: number) {
  const listTicks = (noteVoice: DrumVoice) =>
    lesson.notes
      .filter((note) => note.bar === bar && note.voice === noteVoice)
      .map((note) => note.tick);
  return result.perDrum.find(
    (drum) =>
      drum.hits > 0 &&
      Math.abs(drum.meanOffsetMs) < MIN_VOICE_OFFSET_MS &&
      listTicks(voice).every((tick) => listTicks(drum.voice).includes(tick)),
  )?.voice;
}

function explainFault(lesson: Lesson, result: RunResult, fault: Fault): Explanation {
  const drum = formatVoice(fault.voice);
  const bar = findFocusBar(fault, result);
  switch (fault.kind) {
    case "uncalibratedLatency":
      return {
        title: `Your hits arrive ${formatOffset(fault.delayMs)}`,
        advice: `It isn’t just your ${drum}: a steady delay usually comes from headphones or a speaker. Calibrate once to take it out.`,
      };
    case "lowBarAccuracy":
      return {
        title: `Bar ${bar} scored only ${formatAccuracy(fault.accuracy)}`,
        advice: `The ${drum} slips most there. Count that bar out loud and loop it slowly.`,
      };
    case "wrongVoice":
      return {
        title: `You played the ${formatVoice(fault.playedVoice)} instead of the ${drum}`,
        advice: `It happened on ${formatCount(fault.replacedCount, "note")}. See where the ${drum} sits on the staff in bar ${bar}, and aim for it.`,
      };
    case "missed":
      return {
        title: `You missed ${fault.missedCount} of ${fault.noteCount} ${drum} notes`,
        advice: `Start with bar ${bar}. Slow it down and give the ${drum} all your attention.`,
      };
    case "extra":
      return {
        title: `You added ${formatCount(fault.extraCount, "extra hit")}`,
        advice: `The ${drum} had the most. Count the gaps in bar ${bar} and play only what is written.`,
      };
    case "barOffset":
      return {
        title: `Bar ${bar} is ${formatOffset(fault.offsetMs)}`,
        advice:
          fault.offsetMs < 0
            ? `You speed up there, the ${drum} most of all. Count through it and let the click come to you.`
            : `You slow down there, the ${drum} most of all. Read ahead, so you are ready before it starts.`,
      };
    case "early":
    case "late": {
      const referenceVoice = findReferenceVoice(lesson, result, fault.voice, bar);
      const reference = referenceVoice ? formatVoice(referenceVoice) : "click";
      return {
        title: `Your ${drum} is ${formatOffset(fault.offsetMs)}`,
        advice:
          fault.kind === "early"
            ? `It rushes most in bar ${bar}. Wait for the ${reference} and land the two together.`
            : `It drags most in bar ${bar}. Start the stroke sooner, so it lands with the ${reference}.`,
      };
    }
    case "inconsistent":
      return {
        title: `Your ${drum} wanders by ${Math.round(fault.spreadMs)} ms`,
        advice: `It lands on both sides of the beat, most in bar ${bar}. Make every stroke the same size.`,
      };
    case "lowAccuracy":
      return {
        title: `${formatAccuracy(fault.accuracy)} at this tempo: slow it down`,
        advice: `The ${drum} needs the most care. Play it slowly until it feels easy, then speed up.`,
      };
  }
}

function describeNextStep(action: TipAction): string {
  switch (action.type) {
    case "nextTempo":
      return "You are steady at this tempo. Take it a little faster.";
    case "nextProfile":
      return "That was solid. See how it holds up with tighter grading.";
    case "nextLesson":
      return "Every drum kept good time. You are ready for something new.";
    default:
      return "That was steady. Now play it all the way through.";
  }
}

function formatActionLabel(action: TipAction): string {
  switch (action.type) {
    case "drill": {
      const { loop, tempoPct } = action.options;
      return loop ? `Drill ${formatBarRange(loop)} at ${tempoPct}%` : `Play it at ${tempoPct}%`;
    }
    case "nextTempo":
      return `Play it at ${action.options.tempoPct}%`;
    case "nextProfile":
      return `Try it on ${PROFILE_LABELS[action.options.profile]}`;
    case "wholeLesson":
      return "Play the whole lesson";
    case "retry":
      return "Play it again";
    case "nextLesson":
      return "Move on";
    case "calibrate":
      return "Calibrate now";
    case "connectKit":
      return "Check your kit";
  }
}

export function describeTip(
  lesson: Lesson,
  result: RunResult,
  tip: Tip,
  action: TipAction,
): TipText {
  const actionLabel = formatActionLabel(action);
  const noteCountText = formatCount(countExpectedNotes(result.counts), "note");
  if (tip.kind === "noInput") {
    return {
      title: `No hits came through in ${noteCountText}`,
      advice:
        "Tap the pads as the cursor reaches each note. If you played on a kit, check that it is connected.",
      actionLabel,
    };
  }
  if (action.type === "retry") {
    return {
      title: "You’re calibrated",
      advice: "The delay no longer counts against you. Play it again for a fair score.",
      actionLabel,
    };
  }
  if (tip.kind === "noFault") {
    const title = `${result.counts.perfect} of ${noteCountText} right on time`;
    return { title, advice: describeNextStep(action), actionLabel };
  }
  return { ...explainFault(lesson, result, tip), actionLabel };
}

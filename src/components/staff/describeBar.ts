import type { BarGrades } from "@/domain/grading/types";
import { listVoices, VOICE_LABELS } from "@/domain/lesson/voices";
import type { Bar } from "@/domain/notation/bars";

/** Returns a bar's accessibility label: its grades in time order, or its drums before any hit. */
export function describeBar({ number, notes }: Bar, grades?: BarGrades): string {
  const gradeTexts = [
    ...(grades?.notes ?? []).map(({ voice, grade }) => `${VOICE_LABELS[voice]} ${grade}`),
    ...(grades?.extras ?? []).map(({ voice }) => `${VOICE_LABELS[voice]} extra`),
  ];
  const texts =
    gradeTexts.length > 0 ? gradeTexts : listVoices(notes).map((voice) => VOICE_LABELS[voice]);
  return `Bar ${number}: ${texts.join(", ") || "rest"}`;
}

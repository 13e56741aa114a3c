export { BarDrawing } from "./BarDrawing";
export { DrumKey } from "./DrumKey";
export { GradePaths } from "./GradePaths";
export { NoteheadIcon } from "./NoteheadIcon";
export { StaffBar } from "./StaffBar";
export { StaffPreview } from "./StaffPreview";
export { StaffSheet } from "./StaffSheet";
export { SymbolDrawing } from "./SymbolDrawing";

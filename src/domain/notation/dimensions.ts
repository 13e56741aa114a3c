// Every length in this directory is in staff spaces. y is 0 on the top line and grows downward.

export const STAFF_HEIGHT = 4;
export const STAFF_LINE_THICKNESS = 0.13;

export const NOTEHEAD_WIDTH = 1.18;
export const STEM_LENGTH = 3.25;
export const STEM_THICKNESS = 0.12;

export const BEAM_THICKNESS = 0.5;
export const BEAM_GAP = 0.25;
export const PARTIAL_BEAM_LENGTH = 1.1;

export const LEDGER_LINE_THICKNESS = 0.16;
export const LEDGER_LINE_EXTENSION = 0.4;

export const BARLINE_THICKNESS = 0.16;
export const FINAL_BARLINE_THICKNESS = 0.5;

/** Vertical gap between a stem's tip and a mark, and between stacked marks. */
export const MARK_GAP = 0.3;

/** Distance from a barline, or from the signs that open a bar, to the x of tick 0. */
export const DOWNBEAT_INDENT = 1.8;

import {
  type ArrangementInput,
  INACTIVE_OPACITY,
  type Placement,
  type PreviewLabel,
} from "./arrangement";

const PADDING = 8;
const MAX_SCALE = 18;
const LABEL_WIDTH = 52;

/** The share of the previous bar that stays visible: its last eighth note and that note's mark. */
const PREVIOUS_BAR_SHARE = 0.16;
const PREVIOUS_BAR_OPACITY = 0.85;

/** The share of the width that the current bar takes between its neighbours. */
const INLINE_BAR_SHARE = 0.68;

const MIN_REQUIRED_PREVIEW_ZOOM = 0.55;
const MIN_OPTIONAL_PREVIEW_ZOOM = 0.7;
const PREVIOUS_ROW_ZOOM = 0.6;

/** The placements of the bar being played and of its neighbours. A null neighbour is not shown. */
type PhoneSlots = {
  scale: number;
  barWidth: number;
  previewHeight: number;
  previous: Placement | null;
  current: Placement;
  next: Placement | null;
  previousLabel?: PreviewLabel;
  nextLabel?: PreviewLabel;
};

type Area = Pick<ArrangementInput, "frame" | "width" | "height"> & {
  /** In staff spaces. */
  minBarWidth: number;
};

/**
 * Picks the slots that draw the current bar largest. Without `isPreviewRequired`, the neighbours
 * are shown only where they do not make it smaller.
 */
export function getPhoneSlots(area: Area, isPreviewRequired: boolean): PhoneSlots {
  const candidates = isPreviewRequired
    ? [getStackedSlots(area, MIN_REQUIRED_PREVIEW_ZOOM), getInlineSlots(area)]
    : [getStackedSlots(area, MIN_OPTIONAL_PREVIEW_ZOOM), getSingleSlot(area)];
  return candidates.reduce((best, slots) => (slots.scale > best.scale ? slots : best));
}

function getScale({ minBarWidth }: Area, barWidth: number, scaleByHeight: number): number {
  return Math.min(MAX_SCALE, barWidth / minBarWidth, scaleByHeight);
}

function placeCurrentBar({ frame }: Area, scale: number, x: number, cardHeight: number): Placement {
  const height = frame.height * scale;
  return { x, y: (cardHeight - height) / 2, zoom: 1, opacity: 1, height };
}

function getSingleSlot(area: Area, x = PADDING, barWidth = area.width - 2 * PADDING): PhoneSlots {
  const scale = getScale(area, barWidth, (area.height - 2 * PADDING) / area.frame.height);
  const current = placeCurrentBar(area, scale, x, area.height);
  return { scale, barWidth, previewHeight: 0, previous: null, current, next: null };
}

/** One continuous staff: the end of the previous bar, the current bar, the start of the next. */
function getInlineSlots(area: Area): PhoneSlots {
  const barWidth = area.width * INLINE_BAR_SHARE;
  const slots = getSingleSlot(area, barWidth * PREVIOUS_BAR_SHARE, barWidth);
  const { current } = slots;
  return {
    ...slots,
    previous: { ...current, x: current.x - barWidth, opacity: PREVIOUS_BAR_OPACITY },
    next: { ...current, x: current.x + barWidth, opacity: INACTIVE_OPACITY },
  };
}

/** The current bar at full width in the card, and its neighbours in one or two rows below it. */
function getStackedSlots(area: Area, minPreviewZoom: number): PhoneSlots {
  const { frame, width, height } = area;
  const barWidth = width - 2 * PADDING;
  const contentHeight = height - 3 * PADDING;
  const scale = getScale(
    area,
    barWidth,
    contentHeight / (frame.height + minPreviewZoom * frame.musicHeight),
  );
  const musicHeight = frame.musicHeight * scale;
  const spareHeight = contentHeight - frame.height * scale;

  const fullRowZoom = (width - LABEL_WIDTH - PADDING) / barWidth;
  const previousRowHeight = PREVIOUS_ROW_ZOOM * musicHeight + PADDING;
  const hasTwoRows = spareHeight >= fullRowZoom * musicHeight + previousRowHeight;
  const zoom = hasTwoRows
    ? fullRowZoom
    : Math.min(fullRowZoom / (1 + PREVIOUS_BAR_SHARE), spareHeight / musicHeight);
  const previewHeight = PADDING + zoom * musicHeight + (hasTwoRows ? previousRowHeight : 0);

  const next: Placement = {
    x: width - PADDING - zoom * barWidth,
    y: height - previewHeight + PADDING,
    zoom,
    opacity: INACTIVE_OPACITY,
    height: musicHeight,
  };
  // In a shared row, the previous bar ends at the label and its start lies outside the view.
  const previous: Placement = {
    ...next,
    opacity: PREVIOUS_BAR_OPACITY,
    ...(hasTwoRows
      ? { y: height - previousRowHeight + PADDING, zoom: PREVIOUS_ROW_ZOOM }
      : { x: next.x - LABEL_WIDTH - zoom * barWidth }),
  };
  return {
    scale,
    barWidth,
    previewHeight,
    previous,
    current: placeCurrentBar(area, scale, PADDING, height - previewHeight),
    next,
    previousLabel: hasTwoRows ? createLabel("Last", previous) : undefined,
    nextLabel: createLabel("Next", next),
  };
}

function createLabel(text: string, { x, y, zoom, height }: Placement): PreviewLabel {
  return { text, x: x - LABEL_WIDTH, y, width: LABEL_WIDTH, height: zoom * height };
}

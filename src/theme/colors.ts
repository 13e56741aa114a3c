const FIXED_COLORS = {
  brass: "#FFC23C",
  brassDeep: "#DFA012",
  onBrass: "#0A0E1F",
  heroStart: "#1F31B0",
  heroEnd: "#101A6B",
  onHero: "#FFFFFF",
  onHeroMuted: "#D3D9F7",
  /** Translucent fill for shapes and buttons on the hero gradient. */
  heroOverlay: "#FFFFFF1F",
  scrim: "#050816B3",
  /** The thumb of a slider or switch. */
  thumb: "#FFFFFF",
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  screen: "#F5F7FC",
  card: "#FFFFFF",
  /** A recessed area on a card: tracks, thumbnails, empty cells. */
  inset: "#EDF0FB",
  /** The fill of round buttons, chips and segmented controls. */
  control: "#FFFFFF",
  border: "#DCE3F4",
  borderStrong: "#8590C4",
  heading: "#101A45",
  body: "#1C2140",
  muted: "#596080",
  primary: "#16228A",
  onPrimary: "#FFFFFF",
  primaryTint: "#E6EAFF",
  brassText: "#7A5400",
  brassTint: "#FFF5DC",
  brassBorder: "#F5DC9B",
  starEmpty: "#C9D0EA",
  flame: "#E8750A",
  perfect: "#0B7A4B",
  perfectTint: "#E2F5EB",
  early: "#1565C0",
  late: "#B4500A",
  missed: "#C62840",
  missedTint: "#FDECEE",
  extra: "#6B46C1",
  /** Text and icons on a fill of any grade color. */
  onGrade: "#FFFFFF",
};

export type Colors = typeof LIGHT_COLORS;

/** Every `Grade` is also a color name. */
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  screen: "#0A0E1F",
  card: "#141A33",
  inset: "#1F2542",
  control: "#1E2339",
  border: "#262E52",
  borderStrong: "#606BA0",
  heading: "#F4F6FF",
  body: "#F4F6FF",
  muted: "#9AA3C7",
  primary: "#9DB0FF",
  onPrimary: "#0A0E1F",
  primaryTint: "#222A4D",
  brassText: "#FFC23C",
  brassTint: "#2E2922",
  brassBorder: "#5C4A22",
  starEmpty: "#3A4370",
  flame: "#FF9248",
  perfect: "#3DDC97",
  perfectTint: "#15343A",
  early: "#5AB8FF",
  late: "#FF9248",
  missed: "#FF6378",
  missedTint: "#351C32",
  extra: "#C0A6FF",
  onGrade: "#0A0E1F",
};

export type ColorScheme = "light" | "dark";

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Returns `color` (`#RRGGBB`) with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

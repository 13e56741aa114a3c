import { KitDrawing } from "@/features/kit";
import { ThemeProvider } from "@/theme";

/** The kit in the colors that suit the navy gradient, in either color scheme. */
export function HeroKitDrawing() {
  return (
    <ThemeProvider scheme="dark">
      <KitDrawing highlightedVoice="snare" />
    </ThemeProvider>
  );
}

import { StaffPreview } from "@/components/staff";
import { Column, HeroCard, Text } from "@/components/ui";
import type { Pattern } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import { useTheme, useWindowLayout } from "@/theme";

/** In a shorter window the staff would push the plans out of view. */
const MIN_HEIGHT_WITH_STAFF = 700;

const FILL_VOICES: DrumVoice[] = ["snare", "tom1", "tom2", "floorTom"];

const FILL_PATTERN: Pattern = {
  bpm: 80,
  timeSig: "4/4",
  bars: 1,
  notes: FILL_VOICES.flatMap((voice, beat) => [
    { bar: 1, tick: beat * 480, voice: "kick" as const, accent: false },
    ...[0, 120, 240, 360].map((tick) => ({
      bar: 1,
      tick: beat * 480 + tick,
      voice,
      accent: tick === 0,
    })),
  ]),
};

export function ProHero({ title }: { title: string }) {
  const { colors } = useTheme();
  const { isTablet, isLandscape, height } = useWindowLayout();
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="overline" color="brass">
          Stickwise Pro
        </Text>
        <Text
          variant={isTablet ? "displayLarge" : "titleLarge"}
          weight="extrabold"
          color="onHero"
          role="heading"
        >
          {title}
        </Text>
        {(isLandscape || height >= MIN_HEIGHT_WITH_STAFF) && (
          <StaffPreview
            pattern={FILL_PATTERN}
            height={isTablet ? 160 : 104}
            color={colors.onHero}
            hasClef
          />
        )}
      </Column>
    </HeroCard>
  );
}

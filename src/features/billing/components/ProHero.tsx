import { StaffPreview } from "@/components/staff";
import { Column, HeroCard, Text } from "@/components/ui";
import { parseSteps } from "@/domain/lesson/stepNotation";
import { useTheme, useWindowLayout } from "@/theme";

/** In a shorter window the staff would push the plans out of view. */
const MIN_HEIGHT_WITH_STAFF = 700;

const FILL_STEPS = `
  snare    | Xxxx .    .    .    |
  tom1     | .    Xxxx .    .    |
  tom2     | .    .    Xxxx .    |
  floorTom | .    .    .    Xxxx |
  kick     | x    x    x    x    |
`;

const FILL_PATTERN = { timeSig: "4/4", ...parseSteps("paywall", "4/4", FILL_STEPS) } as const;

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

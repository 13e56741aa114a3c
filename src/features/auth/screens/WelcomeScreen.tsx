import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button, Column, Row, Text } from "@/components/ui";
import type { ScreenProps } from "@/routes";
import { useAppDispatch } from "@/store/hooks";
import { markWelcomeSeen } from "@/store/onboardingSlice";
import { sizes, spacing, type TextVariant, useTheme, useWindowLayout } from "@/theme";

import { HeroKitDrawing } from "../components/HeroKitDrawing";

/** A shorter window gets the smaller headline, so that both buttons show without scrolling. */
const COMPACT_HEIGHT = 700;

function Wordmark() {
  const variant = useWindowLayout().isTablet ? "display" : "titleLarge";
  return (
    <Text variant={variant} weight="extrabold" color="onHero" align="center">
      Stick
      <Text variant={variant} weight="extrabold" color="brass">
        wise
      </Text>
    </Text>
  );
}

function Headline({ variant }: { variant: TextVariant }) {
  return (
    <Column gap="sm">
      <Text variant={variant} color="onHero" align="center" role="heading">
        Read it. Play it.{"\n"}
        <Text variant={variant} color="brass">
          Land every hit.
        </Text>
      </Text>
      <Text
        variant={variant === "display" ? "bodySmall" : "bodyLarge"}
        color="onHeroMuted"
        align="center"
      >
        Plug in any electronic kit, or use the pads.{"\n"}Every hit is graded as you play.
      </Text>
    </Column>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { height, isLandscape, isTablet } = useWindowLayout();
  const isCompact = height < COMPACT_HEIGHT;
  const phoneVariant = isCompact ? "display" : "displayLarge";

  function continueAsGuest() {
    void dispatch(markWelcomeSeen());
    navigation.reset({ routes: [{ name: "Tabs" }] });
  }

  const headline = <Headline variant={isTablet ? "score" : phoneVariant} />;
  const actions = (
    <Column gap="md" style={styles.formColumn}>
      <Button
        label="Sign in with email"
        variant="brass"
        icon="mail-outline"
        onPress={() => navigation.navigate("SignIn")}
      />
      <Button label="Continue without account" variant="onHero" onPress={continueAsGuest} />
    </Column>
  );

  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {isLandscape ? (
            <Row gap="xxl" justify="space-evenly" style={styles.page}>
              <Column flex={1} gap="lg" style={styles.formColumn}>
                <Wordmark />
                <HeroKitDrawing />
              </Column>
              <Column flex={1} gap={isTablet ? "xxxl" : "lg"} style={styles.formColumn}>
                {headline}
                {actions}
              </Column>
            </Row>
          ) : (
            <Column
              gap="lg"
              align="center"
              justify={isTablet ? "space-evenly" : "space-between"}
              style={styles.page}
            >
              <Wordmark />
              <View style={{ width: "100%", maxWidth: height * (isCompact ? 0.42 : 0.55) }}>
                <HeroKitDrawing />
              </View>
              <View style={styles.formColumn}>{headline}</View>
              {actions}
            </Column>
          )}
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  page: { flexGrow: 1, width: "100%", maxWidth: sizes.pageWidth },
  formColumn: { width: "100%", maxWidth: sizes.formWidth },
});

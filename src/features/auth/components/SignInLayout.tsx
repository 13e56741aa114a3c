import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Header, HeroCard, Notice, Screen, Text } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/syncSlice";
import { sizes, spacing, useWindowLayout } from "@/theme";

import { HeroKitDrawing } from "./HeroKitDrawing";

type SignInLayoutProps = {
  stepNumber: 1 | 2;
  title: string;
  message: ReactNode;
  children: ReactNode;
};

/** In landscape the form stands beside the introduction, so that the keyboard does not cover it. */
export function SignInLayout({ stepNumber, title, message, children }: SignInLayoutProps) {
  const navigation = useStackNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { isLandscape, isTablet } = useWindowLayout();
  const columnStyle = isLandscape && styles.landscapeColumn;
  return (
    <Screen width={isLandscape ? "page" : "form"} header={<Header onBack={navigation.goBack} />}>
      <View
        style={[
          styles.content,
          isTablet && styles.tabletContent,
          isLandscape && styles.landscapeContent,
        ]}
      >
        <HeroCard style={[styles.hero, columnStyle]}>
          <Column gap="xl">
            {isTablet && <HeroKitDrawing />}
            <Column gap="xxs">
              <Text variant="overline" color="brass">
                Step {stepNumber} of 2
              </Text>
              <Text variant="titleLarge" color="onHero" role="heading">
                {title}
              </Text>
              <Text color="onHeroMuted">{message}</Text>
            </Column>
          </Column>
        </HeroCard>
        <Column gap="lg" justify={isTablet ? "center" : undefined} style={columnStyle}>
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline"
              message="You’re offline. Connect to sign in."
            />
          )}
          {children}
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  hero: { justifyContent: "flex-end" },
  tabletContent: { gap: spacing.xxl, marginTop: spacing.xxl },
  landscapeContent: { flexDirection: "row", justifyContent: "center" },
  landscapeColumn: { flex: 1, maxWidth: sizes.formWidth },
});

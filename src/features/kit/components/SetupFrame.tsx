import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AdaptiveColumns, Button, Column, Header, Row, Screen } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import { sizes, useWindowLayout } from "@/theme";

import { SetupSteps } from "./SetupSteps";

export type SetupAction = ComponentProps<typeof Button>;

type SetupFrameProps = {
  /** The step of Kit Connect. Null on the Calibration screen, which has no steps. */
  stepIndex: number | null;
  actions?: SetupAction[];
  isScrollable?: boolean;
  children: ReactNode;
};

/** A phone in landscape has no height for the steps or a footer, so its actions join the header. */
export function SetupFrame({ stepIndex, actions = [], isScrollable, children }: SetupFrameProps) {
  const navigation = useStackNavigation();
  const { isLandscape, isTablet, isLandscapePhone } = useWindowLayout();
  const buttons = actions.length > 0 && (
    <Row gap="sm" align="stretch" style={!isLandscapePhone && styles.footerActions}>
      {actions.map((action) => (
        <Button
          key={action.label}
          size={isLandscapePhone ? "medium" : "large"}
          style={!isLandscapePhone && styles.footerAction}
          {...action}
        />
      ))}
    </Row>
  );
  return (
    <Screen
      header={
        <Header
          title={stepIndex === null ? "Calibration" : "Connect your kit"}
          onBack={navigation.goBack}
          trailing={isLandscapePhone && buttons}
        />
      }
      footer={!isLandscapePhone && buttons}
      width={isLandscape ? "page" : "reading"}
      isScrollable={isScrollable}
    >
      {stepIndex !== null && !isLandscapePhone && <SetupSteps currentIndex={stepIndex} />}
      <Column gap="md" justify={isTablet ? "center" : "flex-start"} style={styles.content}>
        {children}
      </Column>
    </Screen>
  );
}

/** Two columns in landscape only: set-up has too little content for two on an upright tablet. */
export function SetupColumns(props: ComponentProps<typeof AdaptiveColumns>) {
  const { isLandscape } = useWindowLayout();
  return <AdaptiveColumns {...props} isStacked={!isLandscape} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footerActions: { width: "100%", maxWidth: sizes.readingWidth, alignSelf: "center" },
  footerAction: { flexGrow: 1, flexShrink: 1, minWidth: 112 },
});

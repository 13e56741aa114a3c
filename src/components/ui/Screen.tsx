import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ComponentRef, type ReactNode, type Ref, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, sizes, spacing, useWindowLayout } from "@/theme";

const MAX_WIDTHS = { form: sizes.formWidth, reading: sizes.readingWidth, page: sizes.pageWidth };

type ScreenProps = {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A notice that stays under the header, so that it is seen at any scroll position. */
  banner?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** Pass false when a child, such as a list, does the scrolling. */
  isScrollable?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
};

/** The frame of a screen: background, safe areas, gutters, width limit and keyboard avoidance. */
export function Screen({
  header,
  banner,
  footer,
  width = "page",
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useWindowLayout().isTablet ? spacing.xl : spacing.lg;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const sideInsets = { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter };
  const maxWidth = MAX_WIDTHS[width] + sideInsets.paddingLeft + sideInsets.paddingRight;
  const column = [styles.column, sideInsets, { maxWidth }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top + spacing.xs }]}
    >
      <View style={[column, styles.top]}>
        {header}
        {banner}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: contentInset + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fixed, { paddingBottom: contentInset }]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  column: { width: "100%", alignSelf: "center" },
  top: { gap: spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  fixed: { flexShrink: 1, flexBasis: 0 },
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: { gap: spacing.sm },
}));

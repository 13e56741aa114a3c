import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, motion, radii, sizes, spacing, useWindowLayout } from "@/theme";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

type SheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
};

/**
 * A bottom sheet on phones and a centered dialog on tablets. iOS does not present a modal while
 * another is closing, so a flow of several steps changes the content of one sheet.
 */
export function Sheet({ isVisible, ...props }: SheetProps) {
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, footer, children }: Omit<SheetProps, "isVisible">) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscapePhone } = useWindowLayout();
  // A phone in landscape has about 180 points above its keyboard, and the field needs all of them.
  const isCompact = useIsKeyboardVisible() && isLandscapePhone;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.normalMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.xxxl }],
  }));

  const safeArea = {
    paddingTop: insets.top + spacing.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, isTablet && styles.centered, safeArea]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          isTablet ? styles.dialog : { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          slideStyle,
        ]}
      >
        {!isCompact && (
          <Row gap="sm" style={styles.header}>
            <Text variant="title" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
          {isCompact && footer}
        </ScrollView>
        {footer && !isCompact && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centered: { justifyContent: "center" },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.readingWidth,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  dialog: {
    maxWidth: 540,
    maxHeight: "88%",
    borderRadius: radii.xl,
    padding: spacing.sm,
    paddingBottom: spacing.xl,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));

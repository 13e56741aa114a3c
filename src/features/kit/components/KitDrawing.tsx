import { useEffect } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  ReduceMotion,
  withTiming,
} from "react-native-reanimated";

import { Icon, Text, Touchable } from "@/components/ui";
import type { DrumVoice } from "@/domain/lesson/voices";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";
import { applyOpacity, createStylesHook, motion, radii, useTheme, useWindowLayout } from "@/theme";

import { DRAWING_SIZE, KIT_PIECES, type KitPiece } from "../kitPieces";
import { KitPieceShape } from "./KitPieceShape";

type KitDrawingProps = {
  /** The piece that plays this voice gets a ring. */
  highlightedVoice?: DrumVoice;
  /** A piece whose main voice is listed gets a tick. */
  checkedVoices?: readonly DrumVoice[];
  /** Makes each piece a labelled button. Without it the drawing is decorative. */
  onSelectPiece?: (piece: KitPiece) => void;
};

/** A kit from above, as wide as its parent. A piece lights up when it is hit on the connected kit. */
export function KitDrawing({
  highlightedVoice,
  checkedVoices = [],
  onSelectPiece,
}: KitDrawingProps) {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const { isLeftHanded } = useAppSelector(selectSettings);
  return (
    <View style={styles.drawing} aria-hidden={!onSelectPiece}>
      {KIT_PIECES.map((piece) => {
        const frame = [styles.piece, getPieceFrame(piece, isLeftHanded)];
        const isHighlighted = piece.voices.some((voice) => voice === highlightedVoice);
        if (!onSelectPiece) {
          return (
            <View key={piece.label} style={frame}>
              {isHighlighted && <HighlightRing color="perfect" />}
              <KitPieceShape kind={piece.kind} hasLabel={false} />
              <HitFlash voices={piece.voices} />
            </View>
          );
        }
        const shownVoice = isHighlighted && highlightedVoice ? highlightedVoice : piece.voices[0];
        const isChecked = checkedVoices.includes(shownVoice);
        return (
          <Touchable
            key={piece.label}
            aria-label={isChecked ? `${piece.label}, checked` : piece.label}
            onPress={() => onSelectPiece(piece)}
            style={frame}
          >
            {isHighlighted && <HighlightRing color="primary" />}
            <KitPieceShape kind={piece.kind} hasLabel />
            <HitFlash voices={piece.voices} />
            <Text
              variant={isTablet ? "rowTitle" : "caption"}
              weight="semibold"
              color="onBrass"
              allowFontScaling={false}
            >
              {piece.label}
            </Text>
            {isChecked && (
              <View style={styles.tick}>
                <Icon name="checkmark-sharp" size={13} color="onGrade" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

function getPieceFrame({ x, y, radius }: KitPiece, isMirrored: boolean): ViewStyle {
  const { width, height } = DRAWING_SIZE;
  const centerX = isMirrored ? width - x : x;
  return {
    left: `${((centerX - radius) / width) * 100}%`,
    top: `${((y - radius) / height) * 100}%`,
    width: `${((2 * radius) / width) * 100}%`,
    height: `${((2 * radius) / height) * 100}%`,
  };
}

function HighlightRing({ color }: { color: "perfect" | "primary" }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: applyOpacity(colors[color], 0.16) }]}>
      <View style={[styles.ring, { borderColor: colors[color] }]} />
    </View>
  );
}

function HitFlash({ voices }: { voices: DrumVoice[] }) {
  const styles = useStyles();
  const { kit } = useServices();
  const opacity = useSharedValue(0);
  useEffect(
    () =>
      kit.subscribeToHits(({ voice }) => {
        if (!voices.includes(voice)) return;
        opacity.set(0.7);
        // The fade carries information and moves nothing, so reduced motion keeps it.
        opacity.set(withTiming(0, { duration: motion.slowMs, reduceMotion: ReduceMotion.Never }));
      }),
    [kit, opacity, voices],
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, fadeStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  drawing: { width: "100%", aspectRatio: DRAWING_SIZE.width / DRAWING_SIZE.height },
  piece: { position: "absolute", alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute", inset: -9, padding: 4, borderRadius: radii.full },
  ring: { flex: 1, borderWidth: 2.5, borderRadius: radii.full },
  flash: { borderRadius: radii.full, backgroundColor: colors.perfect },
  tick: {
    position: "absolute",
    top: "15%",
    right: "15%",
    marginTop: -14,
    marginRight: -14,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.perfect,
  },
}));

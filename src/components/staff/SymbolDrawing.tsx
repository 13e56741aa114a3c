import { memo } from "react";

import { layoutSymbol, type NotationSymbol } from "@/domain/notation/symbols";

import { ShapeDrawing } from "./ShapeDrawing";

type SymbolDrawingProps = { symbol: NotationSymbol; size?: number; color?: string };

/** One symbol or voice on a short staff. */
export const SymbolDrawing = memo(function SymbolDrawing({
  symbol,
  size = 72,
  color,
}: SymbolDrawingProps) {
  return <ShapeDrawing {...layoutSymbol(symbol)} size={size} color={color} />;
});

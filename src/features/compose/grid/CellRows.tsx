import { View } from "react-native";

import { GRID_ROWS } from "@/domain/composition/grid";
import type { CompositionContent } from "@/domain/composition/types";

import type { CellActions } from "../hooks/useCellEditing";
import { describeStep } from "../labels";
import { GridCell } from "./GridCell";
import type { GridLayout } from "./gridLayout";

type CellRowsProps = {
  content: CompositionContent;
  layout: GridLayout;
  rowHeight: number;
  actions: CellActions;
};

export function CellRows({ content, layout, rowHeight, actions }: CellRowsProps) {
  return GRID_ROWS.map((row) => {
    const rowCells = content.cells.filter((cell) => row.includes(cell.voice));
    const cellsByStep = new Map(rowCells.map((cell) => [cell.step, cell]));
    return (
      <View key={row[0]} style={{ width: layout.width, height: rowHeight }}>
        {layout.columns.map(({ step, left, isShaded }, columnIndex) => (
          <GridCell
            // Keyed by column, so that turning a page reuses the native views.
            key={columnIndex}
            row={row}
            step={step}
            stepLabel={describeStep(content, step)}
            voice={cellsByStep.get(step)?.voice}
            isAccent={cellsByStep.get(step)?.accent ?? false}
            isShaded={isShaded}
            left={left}
            width={layout.columnWidth}
            actions={actions}
          />
        ))}
      </View>
    );
  });
}

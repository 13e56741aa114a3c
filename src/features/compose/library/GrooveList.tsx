import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedComposition } from "@/database/compositions";
import type { LosingVersion } from "@/database/losingVersions";
import { spacing, useWindowLayout } from "@/theme";

import { ConflictCard } from "./ConflictCard";
import { GrooveCard } from "./GrooveCard";

type ListEntry = SavedComposition | LosingVersion;

type GrooveListProps = {
  entries: ListEntry[];
  header: ReactElement;
  onOpen: (groove: SavedComposition) => void;
  onPractise: (groove: SavedComposition) => void;
  onShowActions: (groove: SavedComposition) => void;
  onKeepVersion: (version: LosingVersion) => void;
};

function isLosingVersion(entry: ListEntry): entry is LosingVersion {
  return "conflictId" in entry;
}

export function GrooveList({
  entries,
  header,
  onOpen,
  onPractise,
  onShowActions,
  onKeepVersion,
}: GrooveListProps) {
  const columnCount = useWindowLayout().hasTwoColumns ? 2 : 1;

  function renderEntry({ item }: { item: ListEntry }) {
    return (
      <View style={styles.entry}>
        {isLosingVersion(item) ? (
          // The key keeps a recycled card from inheriting another version's open confirmation.
          <ConflictCard key={item.conflictId} version={item} onKeep={() => onKeepVersion(item)} />
        ) : (
          <GrooveCard
            groove={item}
            onOpen={() => onOpen(item)}
            onPractise={() => onPractise(item)}
            onShowActions={() => onShowActions(item)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        // The list would otherwise keep the row heights of the previous column count.
        key={columnCount}
        data={entries}
        numColumns={columnCount}
        keyExtractor={(entry) =>
          isLosingVersion(entry) ? `conflict:${entry.conflictId}` : entry.id
        }
        getItemType={(entry) => (isLosingVersion(entry) ? "conflict" : "groove")}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        // A copy is inserted at the top, where it should come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const HALF_GAP = spacing.md / 2;

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -HALF_GAP },
  header: { paddingHorizontal: HALF_GAP, paddingBottom: HALF_GAP },
  entry: { flexGrow: 1, padding: HALF_GAP },
});

import { Card, ListItem } from "@/components/ui";
import type { SavedComposition } from "@/database/compositions";
import { formatCount } from "@/domain/text/formatCount";
import { useStackNavigation } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { selectCompositions, selectLosingVersions } from "@/store/compositionsSlice";
import { useAppSelector } from "@/store/hooks";

/** Returns a description of whatever needs the user's attention, if anything does. */
function describeProblem(grooves: SavedComposition[], conflictCount: number): string | undefined {
  if (conflictCount > 0) return `${formatCount(conflictCount, "other version")} to keep or discard`;
  const refusedCount = grooves.filter(({ syncState }) => syncState === "refused").length;
  return refusedCount > 0 ? `${formatCount(refusedCount, "groove")} not synced` : undefined;
}

function describeGrooves([latest, ...others]: SavedComposition[]): string {
  if (!latest) return "Write a pattern and practise it";
  return others.length > 0 ? `${latest.name} and ${others.length} more` : latest.name;
}

/** Home's link to My Grooves. A guest signs in first. */
export function MyGroovesCard() {
  const navigation = useStackNavigation();
  const user = useAppSelector(selectUser);
  const grooves = useAppSelector(selectCompositions);
  const problem = describeProblem(grooves, useAppSelector(selectLosingVersions).length);

  function openGrooves() {
    if (user) navigation.navigate("MyGrooves");
    else navigation.navigate("SignIn", { reason: "grooves" });
  }

  return (
    <Card isFlush>
      <ListItem
        icon="albums-outline"
        tone={problem ? "warning" : "info"}
        title="My Grooves"
        subtitle={problem ?? describeGrooves(grooves)}
        onPress={openGrooves}
      />
    </Card>
  );
}

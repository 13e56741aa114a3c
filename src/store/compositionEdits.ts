import {
  countCompositions,
  findComposition,
  listCompositions,
  storedCompositionDraft,
  storeLocalVersion,
} from "@/database/compositions";
import type { Sql } from "@/database/database";
import {
  addLosingVersion,
  type LosingVersion,
  resolveLosingVersion,
} from "@/database/losingVersions";
import type { Composition } from "@/domain/composition/types";
import {
  type CompositionDraft,
  createCopyContent,
  createFirstVersion,
  createNextVersion,
  createTombstone,
  hasSameMusic,
} from "@/domain/composition/versions";
import { canAddComposition } from "@/domain/entitlement/freeTier";

import { loadCompositions } from "./compositionsSlice";
import { selectIsPro } from "./entitlementSlice";
import { runOwnerTransaction, writeSyncedData } from "./ownerData";
import type { AppThunk } from "./store";

/** With `limitReached`, nothing was stored. A failed write rejects instead. */
export type SaveOutcome = "saved" | "limitReached";

type Transaction = {
  sql: Sql;
  ownerId: string;
  /** False when the free limit forbids another composition. */
  canAdd: boolean;
  createId: () => string;
};

function editCompositions<Result>(
  edit: (transaction: Transaction) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    const result = await dispatch(
      writeSyncedData(async (sql, ownerId) => {
        const savedCount = await countCompositions(sql, ownerId);
        const canAdd = canAddComposition(savedCount, selectIsPro(getState()));
        return edit({ sql, ownerId, canAdd, createId: services.createId });
      }),
    );
    await dispatch(loadCompositions());
    return result;
  };
}

/** `stored` may have been renamed, or replaced by a pull, since the draft was opened. */
async function applyDraft(
  { sql, ownerId }: Transaction,
  stored: Composition,
  draft: CompositionDraft,
) {
  const { content, baseContent = stored } = draft;
  const name = content.name === baseContent.name ? stored.name : content.name;
  const isMusicChanged = !hasSameMusic(stored, content);
  if (!isMusicChanged && name === stored.name) return;
  if (isMusicChanged && !hasSameMusic(stored, baseContent))
    await addLosingVersion(sql, ownerId, stored);
  await storeLocalVersion(
    sql,
    ownerId,
    createNextVersion(stored, { ...content, name }, Date.now()),
  );
}

async function storeCopy(
  { sql, ownerId, createId }: Transaction,
  original: Composition,
): Promise<void> {
  const names = (await listCompositions(sql, ownerId)).map(({ name }) => name);
  const copy = createFirstVersion(createId(), createCopyContent(original, names), Date.now());
  await storeLocalVersion(sql, ownerId, copy);
}

/** Creates or updates the composition `draft.id`. Saving the same draft twice stores it once. */
export function saveComposition(draft: CompositionDraft): AppThunk<Promise<SaveOutcome>> {
  return editCompositions(async (transaction) => {
    const { sql, ownerId, canAdd } = transaction;
    const stored = await findComposition(sql, ownerId, draft.id);
    if (stored && !stored.deletedAt) {
      await applyDraft(transaction, stored, draft);
      return "saved";
    }
    if (!canAdd) return "limitReached";
    const version = stored
      ? createNextVersion(stored, draft.content, Date.now())
      : createFirstVersion(draft.id, draft.content, Date.now());
    await storeLocalVersion(sql, ownerId, version);
    return "saved";
  });
}

export function renameComposition(id: string, name: string): AppThunk {
  return editCompositions(async ({ sql, ownerId }) => {
    const stored = await findComposition(sql, ownerId, id);
    if (!stored || stored.deletedAt) throw new Error(`Composition ${id} does not exist`);
    await storeLocalVersion(
      sql,
      ownerId,
      createNextVersion(stored, { ...stored, name }, Date.now()),
    );
  });
}

export function duplicateComposition(original: Composition): AppThunk<Promise<SaveOutcome>> {
  return editCompositions(async (transaction) => {
    if (!transaction.canAdd) return "limitReached";
    await storeCopy(transaction, original);
    return "saved";
  });
}

/** The composition's practice sessions are kept. */
export function deleteComposition(id: string): AppThunk {
  return editCompositions(async ({ sql, ownerId }) => {
    const stored = await findComposition(sql, ownerId, id);
    if (!stored || stored.deletedAt) return;
    await storeLocalVersion(sql, ownerId, createTombstone(stored, Date.now()));
  });
}

/** Saves `version` as a new composition. With `limitReached`, it stays on offer. */
export function keepLosingVersion(version: LosingVersion): AppThunk<Promise<SaveOutcome>> {
  return editCompositions(async (transaction) => {
    const { sql, ownerId, canAdd } = transaction;
    if (!canAdd) return "limitReached";
    if (await resolveLosingVersion(sql, ownerId, version)) await storeCopy(transaction, version);
    return "saved";
  });
}

export function discardLosingVersion(version: LosingVersion): AppThunk {
  return editCompositions(async ({ sql, ownerId }) => {
    await resolveLosingVersion(sql, ownerId, version);
  });
}

/** Each account has one draft, which stays on the device. */
export function readCompositionDraft(): AppThunk<Promise<CompositionDraft | null>> {
  return runOwnerTransaction(storedCompositionDraft.read);
}

export function writeCompositionDraft(draft: CompositionDraft | null): AppThunk {
  return runOwnerTransaction((sql, ownerId) => storedCompositionDraft.write(sql, ownerId, draft));
}

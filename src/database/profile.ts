import { GUEST_OWNER_ID, type ProfileUpdate, type User } from "@/domain/account/types";
import type { AccountSettings } from "@/domain/settings/settings";

import type { Sql } from "./database";
import { defineStoredValue } from "./keyValues";
import { enqueueRecord, listPendingEntries } from "./syncQueue";

type ServerProfile = Omit<User, "displayName"> & AccountSettings & { displayName?: string };

/** Null for the guest. */
export const storedUser = defineStoredValue<User | null>("user", null);

/** For the guest, only the settings that were changed. */
export const storedAccountSettings = defineStoredValue<Partial<AccountSettings>>(
  "accountSettings",
  {},
);

async function applyUpdate(sql: Sql, ownerId: string, update: ProfileUpdate): Promise<void> {
  const { displayName, ...changedSettings } = update;
  const settings = await storedAccountSettings.read(sql, ownerId);
  await storedAccountSettings.write(sql, ownerId, { ...settings, ...changedSettings });
  if (displayName === undefined) return;
  const user = await storedUser.read(sql, ownerId);
  if (user) await storedUser.write(sql, ownerId, { ...user, displayName });
}

/** Applies a local change. Each field is queued by itself, so a push sends only changed fields. */
export async function updateProfile(sql: Sql, ownerId: string, update: ProfileUpdate) {
  await applyUpdate(sql, ownerId, update);
  if (ownerId === GUEST_OWNER_ID) return;
  for (const [field, value] of Object.entries(update)) {
    const record = { [field]: value };
    await enqueueRecord(sql, ownerId, { kind: "profile", recordId: field, record });
  }
}

/** Stores the server's profile, keeping the local changes that are still queued. */
export async function adoptServerProfile(sql: Sql, profile: ServerProfile) {
  const { latencyOffsetMs, defaultProfile, displayName = "", ...user } = profile;
  await storedUser.write(sql, user.id, { ...user, displayName });
  await storedAccountSettings.write(sql, user.id, { latencyOffsetMs, defaultProfile });
  for (const { record } of await listPendingEntries(sql, user.id, "profile")) {
    await applyUpdate(sql, user.id, record);
  }
}

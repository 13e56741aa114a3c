import type { AccountSettings } from "../settings/settings";

/** Owner of the records written while nobody is signed in. */
export const GUEST_OWNER_ID = "guest";

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** `displayName` is empty until the user sets one. */
export type User = { id: string; email: string; displayName: string; createdAt: string };

export type ProfileUpdate = Partial<AccountSettings & Pick<User, "displayName">>;

/** One sign-in on this device. `userId` ties `token` to the only data that it may upload. */
export type AuthSession = { userId: string; token: string };

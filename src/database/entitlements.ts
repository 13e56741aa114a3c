import type { EntitlementCheck } from "@/domain/entitlement/entitlement";

import { defineStoredValue } from "./keyValues";

/** The store's last answer under the device's owner id, and the server's under each user id. */
export const storedEntitlement = defineStoredValue<EntitlementCheck | null>("entitlement", null);

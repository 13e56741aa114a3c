import { type AxiosRequestConfig, create as createAxios } from "axios";
import type { z } from "zod";

import type { Transport } from "@/services/transport";

import { ApiError, createResponseError } from "./apiError";
import {
  accountExportSchema,
  type ApiTypes,
  authSessionSchema,
  changePageSchema,
  codeReceiptSchema,
  compositionPushResultSchema,
  entitlementSchema,
  practicePushResultSchema,
  userSchema,
} from "./responseSchemas";

const REQUEST_TIMEOUT_MS = 10_000;

/** The export is the only unpaged response, and holds megabytes after years of practice. */
const EXPORT_TIMEOUT_MS = 60_000;

export type ServerAccess = { apiUrl: string; network: Transport };

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every call resolves with a validated response, or rejects with an `ApiError`. */
export function createApiClient({ apiUrl, network }: ServerAccess, token?: string) {
  const axios = createAxios({
    adapter: network.sendRequest,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    validateStatus: null,
  });

  async function sendRequest(config: AxiosRequestConfig, expectedStatus: number): Promise<unknown> {
    const response = await axios.request(config).catch((error: Error) => {
      throw new ApiError("unreachable", `${config.method} ${config.url}: ${error.message}`);
    });
    if (response.status !== expectedStatus)
      throw createResponseError(response.status, response.data);
    return response.data;
  }

  async function requestJson<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
    expectedStatus = 200,
  ) {
    const result = schema.safeParse(await sendRequest(config, expectedStatus));
    if (result.success) return result.data;
    throw new ApiError("unavailable", `${config.method} ${config.url}: ${result.error.message}`);
  }

  return {
    requestCode: (data: ApiTypes["CodeRequest"]) =>
      requestJson(codeReceiptSchema, { method: "POST", url: "/v1/auth/code", data }, 202),
    verifyCode: (data: ApiTypes["CodeVerification"]) =>
      requestJson(authSessionSchema, { method: "POST", url: "/v1/auth/verify", data }),
    signOut: () => sendRequest({ method: "POST", url: "/v1/auth/sign-out" }, 204),
    updateUser: (data: ApiTypes["UserUpdate"]) =>
      requestJson(userSchema, { method: "PATCH", url: "/v1/me", data }),
    deleteAccount: () => sendRequest({ method: "DELETE", url: "/v1/me" }, 204),
    exportAccount: () =>
      requestJson(accountExportSchema, {
        method: "GET",
        url: "/v1/me/export",
        timeout: EXPORT_TIMEOUT_MS,
      }),
    upsertComposition: (data: ApiTypes["CompositionPush"]) =>
      requestJson(compositionPushResultSchema, {
        method: "PUT",
        url: `/v1/compositions/${data.composition.id}`,
        data,
      }),
    pushPractice: (data: ApiTypes["PracticePush"]) =>
      requestJson(practicePushResultSchema, { method: "POST", url: "/v1/sync/push", data }),
    mergeGuest: (data: ApiTypes["GuestMerge"]) =>
      requestJson(practicePushResultSchema, { method: "POST", url: "/v1/sync/guest-merge", data }),
    pullChanges: (cursor: number) =>
      requestJson(changePageSchema, { method: "GET", url: "/v1/sync/changes", params: { cursor } }),
    getEntitlement: () => requestJson(entitlementSchema, { method: "GET", url: "/v1/entitlement" }),
    submitPurchase: (data: ApiTypes["PurchaseProof"]) =>
      requestJson(entitlementSchema, { method: "POST", url: "/v1/purchases", data }),
  };
}

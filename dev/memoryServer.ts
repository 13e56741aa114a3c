import type { ApiTypes } from "@/api/responseSchemas";
import type { paths } from "@/api/schema.generated";
import { canAddComposition } from "@/domain/entitlement/freeTier";
import { createEmitter } from "@/domain/events/emitter";
import type { Transport } from "@/services/transport";

type Account = {
  user: ApiTypes["User"];
  entitlement: ApiTypes["Entitlement"];
  sessions: Map<string, ApiTypes["PracticeSession"]>;
  /** Every pushed row. The app merges them. */
  progress: ApiTypes["LessonProgress"][];
  compositions: Map<string, ApiTypes["Composition"]>;
  changeNumber: number;
};

/** The fields of every request body. Each route reads its own. */
type Body = ApiTypes["CodeVerification"] &
  ApiTypes["UserUpdate"] &
  ApiTypes["GuestMerge"] &
  ApiTypes["CompositionPush"] &
  ApiTypes["PurchaseProof"];

type Reply = { status: number; data?: ApiTypes[keyof ApiTypes] };

type Routes<Request> = Partial<
  Record<
    `${"get" | "post" | "put" | "patch" | "delete"} ${keyof paths}`,
    (request: Request) => Reply
  >
>;

type AccountRequest = { account: Account; body: Body; token: string; cursor?: number };

export type MemoryServer = Transport & {
  /** The outstanding sign-in code of each email address. */
  codes: Map<string, string>;
  /** By email address. */
  accounts: Map<string, Account>;
  /** The account of each valid token. */
  tokens: Map<string, Account>;
};

function createSuccess(data: Reply["data"]): Reply {
  return { status: 200, data };
}

function createFailure(status: number, code: ApiTypes["ErrorCode"]): Reply {
  return { status, data: { code, message: code } };
}

function createAccount(email: string): Account {
  const createdAt = new Date().toISOString();
  return {
    user: { id: crypto.randomUUID(), email, createdAt, latencyOffsetMs: 0, defaultProfile: "easy" },
    entitlement: { pro: false },
    sessions: new Map(),
    progress: [],
    compositions: new Map(),
    changeNumber: 0,
  };
}

function listRecords({ user, entitlement, sessions, progress, compositions }: Account) {
  return {
    user,
    entitlement,
    progress,
    sessions: [...sessions.values()],
    compositions: [...compositions.values()],
  };
}

function listCompositions(account: Account) {
  return [...account.compositions.values()].filter((composition) => !composition.deletedAt);
}

function pushPractice({ account, body }: AccountRequest): Reply {
  for (const session of body.sessions) account.sessions.set(session.id, session);
  account.progress.push(...body.progress);
  Object.assign(account.user, body.settings);
  return createSuccess({ rejections: [] });
}

function pullChanges({ account, cursor }: AccountRequest): Reply {
  const page = { ...listRecords(account), cursor: account.changeNumber, hasMore: false };
  return createSuccess(
    cursor === page.cursor ? { ...page, sessions: [], progress: [], compositions: [] } : page,
  );
}

function upsertComposition({ account, body }: AccountRequest): Reply {
  const pushed = body.composition;
  const stored = account.compositions.get(pushed.id);
  const isAddition = !pushed.deletedAt && (!stored || stored.deletedAt);
  if (isAddition && !canAddComposition(listCompositions(account).length, account.entitlement.pro)) {
    return createFailure(403, "composition_limit_reached");
  }
  const [winner, loser] =
    stored && stored.updatedAt > pushed.updatedAt ? [stored, pushed] : [pushed, stored];
  const isConflict = ![body.baseUpdatedAt, pushed.updatedAt].includes(stored?.updatedAt);
  account.compositions.set(pushed.id, winner);
  return createSuccess({
    outcome: winner === pushed ? "stored" : "superseded",
    composition: winner,
    losingVersions: isConflict && loser && !loser.deletedAt ? [loser] : [],
  });
}

/** The routes that the app calls, for screen tests. It validates nothing and has no rate limits. */
export function createMemoryServer(): MemoryServer {
  const codes = new Map<string, string>();
  const accounts = new Map<string, Account>();
  const tokens = new Map<string, Account>();
  const changes = createEmitter<Account>();

  const publicRoutes: Routes<Body> = {
    "post /v1/auth/code"({ email }) {
      codes.set(email, Math.random().toFixed(6).slice(2));
      return { status: 202, data: { expiresInSec: 600, resendAfterSec: 30 } };
    },
    "post /v1/auth/verify"({ email, code }) {
      if (!codes.has(email)) return createFailure(400, "code_expired");
      if (codes.get(email) !== code) return createFailure(400, "code_incorrect");
      const account = accounts.get(email) ?? createAccount(email);
      const token = crypto.randomUUID();
      codes.delete(email);
      accounts.set(email, account);
      tokens.set(token, account);
      return createSuccess({ token, user: account.user, entitlement: account.entitlement });
    },
  };

  const accountRoutes: Routes<AccountRequest> = {
    "post /v1/auth/sign-out"({ token }) {
      tokens.delete(token);
      return { status: 204 };
    },
    "delete /v1/me"({ account }) {
      accounts.delete(account.user.email);
      for (const [token, owner] of tokens) if (owner === account) tokens.delete(token);
      return { status: 204 };
    },
    "patch /v1/me": ({ account, body }) => createSuccess(Object.assign(account.user, body)),
    "get /v1/me/export": ({ account }) =>
      createSuccess({ ...listRecords(account), exportedAt: new Date().toISOString() }),
    "put /v1/compositions/{id}": upsertComposition,
    "post /v1/sync/push": pushPractice,
    "post /v1/sync/guest-merge": pushPractice,
    "get /v1/sync/changes": pullChanges,
    "get /v1/entitlement": ({ account }) => createSuccess(account.entitlement),
    "post /v1/purchases"({ account, body }) {
      account.entitlement = { pro: true, source: body.store };
      return createSuccess(account.entitlement);
    },
  };

  function handleRequest(
    route: keyof Routes<never>,
    request: Omit<AccountRequest, "account">,
  ): Reply {
    const publicRoute = publicRoutes[route];
    if (publicRoute) return publicRoute(request.body);
    const account = tokens.get(request.token);
    if (!account) return createFailure(401, "unauthorized");
    const reply =
      accountRoutes[route]?.({ ...request, account }) ?? createFailure(404, "not_found");
    if (reply.status < 300 && !route.startsWith("get")) {
      account.changeNumber += 1;
      changes.emit(account);
    }
    return reply;
  }

  return {
    codes,
    accounts,
    tokens,
    async sendRequest(config) {
      const path = config.url?.replace(/(?<=compositions\/).+/, "{id}");
      const { status, data } = handleRequest(`${config.method} ${path}` as keyof Routes<never>, {
        body: JSON.parse(config.data ?? "{}"),
        token: String(config.headers.Authorization).replace("Bearer ", ""),
        cursor: config.params?.cursor,
      });
      return { status, statusText: "", headers: {}, config, data: JSON.stringify(data) };
    },
    openSocket: ({ firstMessage, onMessage }) =>
      changes.subscribe((account) => {
        if (tokens.get(JSON.parse(firstMessage).token) !== account) return;
        onMessage(JSON.stringify({ type: "changed", changeNumber: account.changeNumber }));
      }),
  };
}

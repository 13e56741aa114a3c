import { requestSignInCode, signIn } from "@/store/authentication";
import type { AppStore } from "@/store/store";

import type { FakeNetwork } from "./fakeNetwork";
import { receiveCode } from "./mailbox";

export const TEST_EMAIL = "drummer@example.com";

/** Signs in to the in-memory server, without the screens. */
export async function signInTestUser(
  { store, services }: { store: AppStore; services: { network: FakeNetwork } },
  email = TEST_EMAIL,
): Promise<void> {
  await store.dispatch(requestSignInCode(email));
  await store.dispatch(signIn(email, services.network.server.codes.get(email) ?? ""));
}

/** Signs in to the Go server with the code from its mailbox, without the screens. */
export async function signInToDevServer(
  { store, services }: { store: AppStore; services: { apiUrl: string } },
  email: string,
): Promise<void> {
  const code = await receiveCode(services.apiUrl, email, () =>
    store.dispatch(requestSignInCode(email)),
  );
  await store.dispatch(signIn(email, code));
}

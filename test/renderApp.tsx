import { CommonActions, NavigationContainerRefContext } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { type ContextType, createRef, type Ref, useContext, useImperativeHandle } from "react";

import { App } from "@/app/App";
import { startApp } from "@/app/startApp";
import type { StackParams } from "@/routes";
import { refreshStoreEntitlement } from "@/store/billing";
import { markWelcomeSeen } from "@/store/onboardingSlice";
import type { AppStore } from "@/store/store";

import { createTestServices, type TestServices } from "./testServices";

type Navigator = ContextType<typeof NavigationContainerRefContext>;

type RenderOptions = {
  /** Pass the services of an earlier render to restart the app on the same device. */
  services?: TestServices;
  /** Starts on Welcome instead of Home. */
  isFirstLaunch?: boolean;
  isPro?: boolean;
  /** Runs before the first render. */
  prepareStore?: (store: AppStore) => Promise<unknown>;
};

function NavigatorHandle({ ref }: { ref: Ref<Navigator> }) {
  const navigator = useContext(NavigationContainerRefContext);
  useImperativeHandle(ref, () => navigator);
  return null;
}

/** Renders the whole app on test services. */
export async function renderApp({
  services = createTestServices(),
  isFirstLaunch,
  isPro,
  prepareStore,
}: RenderOptions = {}) {
  const store = await startApp(services);
  if (!isFirstLaunch) await store.dispatch(markWelcomeSeen());
  if (isPro) {
    services.billing.grantSubscription();
    await store.dispatch(refreshStoreEntitlement());
  }
  await prepareStore?.(store);

  const navigator = createRef<Navigator>();
  await render(
    <App services={services} loadStore={async () => store}>
      <NavigatorHandle ref={navigator} />
    </App>,
  );

  return {
    services,
    store,
    getRouteName: () => navigator.current?.getCurrentRoute()?.name,
    getRouteParams: () => navigator.current?.getCurrentRoute()?.params,
    openScreen: <Name extends keyof StackParams>(name: Name, params?: StackParams[Name]) =>
      act(async () => navigator.current?.dispatch(CommonActions.navigate(name, params))),
  };
}

/** Jest lays nothing out, so this reports one size to every view that has `onLayout`. */
export async function reportLayout(width = 358, height = 300) {
  const views = screen.container.queryAll((node) => typeof node.props.onLayout === "function");
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import type { Services } from "@/services/services";

import { App } from "./App";
import { startApp } from "./startApp";

/** Returns the root component. `overlay` is drawn over every screen, inside all providers. */
export function createApp(services: Services, overlay?: ReactNode) {
  void preventAutoHideAsync();
  const loadStore = () => startApp(services);
  return function Stickwise() {
    return (
      <App services={services} loadStore={loadStore}>
        {overlay}
      </App>
    );
  };
}

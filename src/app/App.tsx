import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { Navigation } from "@/navigation/Navigation";
import type { Services } from "@/services/services";
import { ServicesContext, useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";
import type { AppStore } from "@/store/store";
import { ThemeProvider } from "@/theme";

import { BackgroundTasks } from "./BackgroundTasks";
import { ErrorBoundary } from "./ErrorBoundary";
import { FailureScreen } from "./FailureScreen";

type AppProps = { services: Services; loadStore: () => Promise<AppStore>; children?: ReactNode };

export function App({ services, ...props }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider scheme={useSystemScheme()}>
          <ServicesContext value={services}>
            <Startup {...props} />
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup({ loadStore, children }: Omit<AppProps, "services">) {
  const [store, setStore] = useState<AppStore | "loading" | "failed">("loading");
  const isLoading = store === "loading";

  useEffect(() => {
    if (!isLoading) return hideSplashScreen();
    loadStore().then(setStore, (error: unknown) => {
      console.error("Start-up failed", error);
      setStore("failed");
    });
  }, [isLoading, loadStore]);

  if (isLoading) return null;
  if (store === "failed") {
    return (
      <FailureScreen
        title="Stickwise couldn’t start"
        message="Your practice is still on this device. Check that it has free storage and that the app is up to date."
        onRetry={() => setStore("loading")}
      />
    );
  }
  return (
    <StoreProvider store={store}>
      <ThemedScreens>{children}</ThemedScreens>
    </StoreProvider>
  );
}

function ThemedScreens({ children }: { children?: ReactNode }) {
  const systemScheme = useSystemScheme();
  const appearance = useAppSelector((state) => selectSettings(state).appearance);
  const { setNativeAppearance } = useServices();
  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  return (
    <ThemeProvider scheme={appearance === "system" ? systemScheme : appearance}>
      <ErrorBoundary>
        <Navigation>
          <BackgroundTasks />
          {children}
        </Navigation>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function useSystemScheme() {
  return useColorScheme() === "dark" ? "dark" : "light";
}

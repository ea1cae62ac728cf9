import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { ConfirmProvider } from "./components/dialog/ConfirmDialog";
import { BannerContext } from "./components/screen/Screen";
import { LookProvider } from "./LookProvider";
import { RootNavigator } from "./navigation/RootNavigator";
import { CrashScreen } from "./screens/common/CrashScreen";
import { StorageNotices } from "./screens/common/StorageNotices";
import type { KeyValueStorage } from "./storage/keyValueStorage";
import { createAppStore } from "./store/createAppStore";
import { StoreContext } from "./store/hooks";
import { FONTS } from "./theme/fonts";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  storage: KeyValueStorage;
}

export function App({ storage }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(storage));
  const loaded = useStore(store, (state) => state.loaded);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = loaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    const { refresh } = store.getState().actions;
    void refresh();
    // Coming back retries what failed, and shows what another browser tab saved.
    const listener = AppState.addEventListener(
      "change",
      (state) => state === "active" && void refresh(),
    );
    return () => listener.remove();
  }, [store]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <StoreContext value={store}>
      <LookProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ConfirmProvider>
            <BannerContext value={<StorageNotices />}>
              <RootNavigator />
            </BannerContext>
          </ConfirmProvider>
        </ErrorBoundary>
      </LookProvider>
    </StoreContext>
  );
}

import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { AppActions, AppState, AppStore } from "./createAppStore";
import type { AppData, DataKey, ProductSettings, Settings } from "../model/types";

export const StoreContext = createContext<AppStore | null>(null);

/** For reading the state at the moment of an event, without subscribing to it. */
export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error("The store is read outside its provider");
  return store;
}

export function useAppState<Part>(select: (state: AppState) => Part): Part {
  return useStore(useAppStore(), select);
}

export function useActions(): AppActions {
  return useAppStore().getState().actions;
}

export function useData<Key extends DataKey>(key: Key): AppData[Key] {
  return useAppState((state) => state.data[key]);
}

export function useProductSettings(): ProductSettings {
  return useAppState(
    useShallow(({ data }) => {
      const { meiTable, channels, materials, monthlyFixedCosts, monthlySales } = data.settings;
      return { meiTable, channels, materials, monthlyFixedCosts, monthlySales };
    }),
  );
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppState((state) => state.data.settings[name]);
}

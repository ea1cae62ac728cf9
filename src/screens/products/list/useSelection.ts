import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

export interface Selection {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  select: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  // Android's Back leaves selection mode before it leaves the app.
  useFocusEffect(() => {
    if (!selecting || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      setIds(null);
      return true;
    });
    return () => listener.remove();
  });

  return {
    ids,
    select: (next) => setIds(new Set(next)),
    toggle: (id) =>
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    end: () => setIds(null),
  };
}

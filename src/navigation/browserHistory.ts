import {
  findFocusedRoute,
  type LinkingOptions,
  type NavigationState,
} from "@react-navigation/native";
import { Platform } from "react-native";

/**
 * Makes the browser's Back work. The address names the screen and none of the user's data, and a
 * reload starts at the product list, as a restart does on a phone.
 */
export const BROWSER_HISTORY: LinkingOptions<ReactNavigation.RootParamList> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: (state) => `${location.pathname}?screen=${findFocusedRoute(state)?.name}`,
  getStateFromPath: () => undefined,
};

/** Given each state in turn, tells when Forward has brought back a closed screen, with stale params. */
export function createReopenCheck(): (state: NavigationState) => boolean {
  const seen = new Set<string>();
  let open: string[] = [];
  return ({ routes }) => {
    const reopened = routes.some(({ key }) => seen.has(key) && !open.includes(key));
    open = routes.map(({ key }) => key);
    for (const key of open) seen.add(key);
    return reopened;
  };
}

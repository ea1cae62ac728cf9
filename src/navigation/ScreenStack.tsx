import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";

/** Each screen sits behind a function, so that its code first runs when it is opened. */
export type ScreenTable<Routes> = Record<keyof Routes, () => (props: never) => ReactNode>;

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  /** The first entry is the first screen. */
  screens: ScreenTable<Record<string, unknown>>;
}

export function ScreenStack({ screens }: ScreenStackProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, load]) => (
        <Stack.Screen key={name} name={name} getComponent={load as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

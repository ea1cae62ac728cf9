import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import type { ServicesRoutes, SettingsRoutes, TabRoutes } from "./routes";
import { ScreenStack, type ScreenTable } from "./ScreenStack";
import { TabBar } from "./TabBar";
import { ProductListScreen } from "../screens/products/list/ProductListScreen";
import { ProjectListScreen } from "../screens/services/projects/ProjectListScreen";
import { TeamScreen } from "../screens/services/team/TeamScreen";
import { ChannelListScreen } from "../screens/settings/channels/ChannelListScreen";
import { HelpScreen } from "../screens/settings/HelpScreen";
import { MaterialListScreen } from "../screens/settings/materials/MaterialListScreens";
import { SettingsScreen } from "../screens/settings/SettingsScreen";

// The default on phones. In a browser, it takes the other tabs out of the keyboard's reach.
if (Platform.OS === "web") enableScreens();

const SERVICES: ScreenTable<ServicesRoutes> = {
  Team: () => TeamScreen,
  Projects: () => ProjectListScreen,
};

const SETTINGS: ScreenTable<SettingsRoutes> = {
  Settings: () => SettingsScreen,
  Channels: () => ChannelListScreen,
  Materials: () => MaterialListScreen,
  Help: () => HelpScreen,
};

const ServicesStack = (): ReactNode => <ScreenStack screens={SERVICES} />;
const SettingsStack = (): ReactNode => <ScreenStack screens={SETTINGS} />;

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="products" component={ProductListScreen} />
      <Tab.Screen name="services" component={ServicesStack} />
      <Tab.Screen name="settings" component={SettingsStack} />
    </Tab.Navigator>
  );
}

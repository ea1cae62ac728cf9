import {
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactNode, use, useState } from "react";

import { BROWSER_HISTORY, createReopenCheck } from "./browserHistory";
import type { RootRoutes } from "./routes";
import { ScreenStack, type ScreenTable } from "./ScreenStack";
import { Tabs } from "./Tabs";
import { ShareTextScreen } from "../screens/common/ShareTextScreen";
import { BulkChangeScreen } from "../screens/products/bulk/BulkChangeScreen";
import { CalculatorScreen } from "../screens/products/calculator/CalculatorScreen";
import { CostSheetScreen } from "../screens/products/costSheet/CostSheetScreen";
import { CompareChannelsScreen } from "../screens/products/result/CompareChannelsScreen";
import { ProductDetailScreen } from "../screens/products/result/ProductDetailScreen";
import { WhatIfScreen } from "../screens/products/result/WhatIfScreen";
import { CollaboratorFormScreen } from "../screens/services/collaborator/CollaboratorFormScreen";
import { ProjectFormScreen } from "../screens/services/projects/ProjectFormScreen";
import { ServiceDetailScreen } from "../screens/services/ServiceDetailScreen";
import { BackupScreen } from "../screens/settings/backup/BackupScreen";
import { RestoreScreen } from "../screens/settings/backup/RestoreScreen";
import { SetAsideScreen } from "../screens/settings/backup/SetAsideScreen";
import { FixedCostsScreen, ServiceSettingsScreen } from "../screens/settings/CardScreens";
import { ChannelFormScreen } from "../screens/settings/channels/ChannelFormScreen";
import { ChannelTemplatesScreen } from "../screens/settings/channels/ChannelTemplatesScreen";
import { MaterialFormScreen } from "../screens/settings/materials/MaterialFormScreen";
import { MaterialPickerScreen } from "../screens/settings/materials/MaterialListScreens";
import { RateFinderScreen } from "../screens/settings/RateFinderScreen";
import { useActions } from "../store/hooks";
import { SchemeContext } from "../theme";
import { navigationTheme } from "../theme/libraryThemes";

const SCREENS: ScreenTable<RootRoutes> = {
  Tabs: () => Tabs,
  Calculator: () => CalculatorScreen,
  ProductDetail: () => ProductDetailScreen,
  CompareChannels: () => CompareChannelsScreen,
  WhatIf: () => WhatIfScreen,
  CostSheet: () => CostSheetScreen,
  BulkChange: () => BulkChangeScreen,
  CollaboratorForm: () => CollaboratorFormScreen,
  ProjectForm: () => ProjectFormScreen,
  ServiceDetail: () => ServiceDetailScreen,
  ServiceSettings: () => ServiceSettingsScreen,
  FixedCosts: () => FixedCostsScreen,
  RateFinder: () => RateFinderScreen,
  ChannelTemplates: () => ChannelTemplatesScreen,
  ChannelForm: () => ChannelFormScreen,
  MaterialPicker: () => MaterialPickerScreen,
  MaterialForm: () => MaterialFormScreen,
  ShareText: () => ShareTextScreen,
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  SetAside: () => SetAsideScreen,
};

export function RootNavigator(): ReactNode {
  const { dismissRefusal } = useActions();
  const navigation = useNavigationContainerRef();
  const [isReopened] = useState(createReopenCheck);

  function handleNavigation(state: NavigationState | undefined): void {
    dismissRefusal();
    if (state && isReopened(state)) navigation.goBack();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(use(SchemeContext))}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
      onStateChange={handleNavigation}
    >
      <ScreenStack screens={SCREENS} />
    </NavigationContainer>
  );
}

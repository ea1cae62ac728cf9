// One card of Settings on its own, opened from where its values matter.
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "../../components/Button";
import { Screen } from "../../components/screen/Screen";
import { useTexts } from "../../i18n";
import { FixedCostsCard } from "./cards/FixedCostsCard";
import { SavedTag } from "./cards/SavedTag";
import { ServicesCard } from "./cards/ServicesCard";

function CardScreen({ children }: { children: ReactNode }): ReactNode {
  const t = useTexts();
  const { goBack } = useNavigation();
  return (
    <Screen
      title={t.tabs.settings}
      actions={<SavedTag />}
      footer={<Button label={t.common.done} onPress={goBack} testID="done" />}
    >
      {children}
    </Screen>
  );
}

export function ServiceSettingsScreen(): ReactNode {
  return (
    <CardScreen>
      <ServicesCard />
    </CardScreen>
  );
}

export function FixedCostsScreen(): ReactNode {
  return (
    <CardScreen>
      <FixedCostsCard />
    </CardScreen>
  );
}

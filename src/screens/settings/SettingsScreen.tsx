import type { ReactNode } from "react";

import { DataCard } from "./cards/DataCard";
import { FixedCostsCard } from "./cards/FixedCostsCard";
import { MeiCard } from "./cards/MeiCard";
import { SavedTag } from "./cards/SavedTag";
import { ServicesCard } from "./cards/ServicesCard";
import { SettingChoice } from "./cards/SettingChoice";
import { Card, Divider } from "../../components/Card";
import { LinkRow } from "../../components/LinkRow";
import { HealthBands } from "../../components/result/HealthBands";
import { Screen } from "../../components/screen/Screen";
import { useTexts } from "../../i18n";
import { LANGUAGE_CHOICES, THEME_CHOICES } from "../../model/choices";
import type { ScreenProps } from "../../navigation/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const t = useTexts();
  return (
    <Screen icon="settings" title={t.tabs.settings} actions={<SavedTag />}>
      <ServicesCard />
      <MeiCard />
      <FixedCostsCard />
      <Card>
        <LinkRow
          icon="storefront-outline"
          label={t.channels.title}
          detail={t.channels.purpose}
          onPress={() => navigation.navigate("Channels")}
          testID="channels-open"
        />
        <Divider />
        <LinkRow
          icon="basket-outline"
          label={t.materials.title}
          detail={t.materials.purpose}
          onPress={() => navigation.navigate("Materials")}
          testID="materials-open"
        />
        <Divider />
        <LinkRow
          icon="help-circle-outline"
          label={t.help.title}
          detail={t.help.purpose}
          onPress={() => navigation.navigate("Help")}
          testID="help-open"
        />
      </Card>
      <HealthBands />
      <Card title={t.settings.appearance} icon="color-palette-outline">
        <SettingChoice
          name="language"
          label={t.settings.language}
          showLabel
          options={LANGUAGE_CHOICES}
          labelOf={(choice) => t.languages[choice]}
          idPrefix="choice-language"
        />
        <SettingChoice
          name="theme"
          label={t.settings.theme}
          showLabel
          options={THEME_CHOICES}
          labelOf={(choice) => t.themes[choice]}
          idPrefix="choice-theme"
        />
      </Card>
      <DataCard />
    </Screen>
  );
}

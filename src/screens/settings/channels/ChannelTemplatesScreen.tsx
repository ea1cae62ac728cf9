import type { ReactNode } from "react";

import { feeSummary } from "./feeSummary";
import { Card } from "../../../components/Card";
import { LinkRow } from "../../../components/LinkRow";
import { Screen } from "../../../components/screen/Screen";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/routes";
import {
  CHANNEL_TEMPLATES,
  TEMPLATE_IDS,
  templateBands,
  type TemplateId,
} from "../../../pricing/brazil/channelTemplates";

const GROUPS = [
  ["marketplace", "storefront-outline"],
  ["direct", "card-outline"],
  ["delivery", "bicycle-outline"],
] as const;

export function ChannelTemplatesScreen({
  route,
  navigation,
}: ScreenProps<"ChannelTemplates">): ReactNode {
  const t = useTexts();
  const review = (templateId?: TemplateId): void =>
    navigation.replace("ChannelForm", { templateId, replyTo: route.params.replyTo });

  function rowFor(id: TemplateId): ReactNode {
    const template = CHANNEL_TEMPLATES[id];
    const summary = feeSummary({ bands: templateBands(template), asOf: template.asOf }, t);
    return (
      <LinkRow
        key={id}
        label={t.templates[id].name}
        detail={summary}
        onPress={() => review(id)}
        testID={`template-${id}`}
      />
    );
  }

  return (
    <Screen title={t.channels.add}>
      <Text tone="secondaryText">{t.channels.templatesIntro}</Text>
      <LinkRow
        framed
        icon="create-outline"
        label={t.channels.blank}
        onPress={() => review()}
        testID="template-blank"
      />
      {GROUPS.map(([group, icon]) => (
        <Card key={group} title={t.channels.groups[group]} icon={icon}>
          {TEMPLATE_IDS.filter((id) => CHANNEL_TEMPLATES[id].group === group).map(rowFor)}
        </Card>
      ))}
    </Screen>
  );
}

import type { ReactNode } from "react";

import { feeSummary } from "./feeSummary";
import { LinkRow } from "../../../components/LinkRow";
import { Collection } from "../../../components/list/Collection";
import { ItemList } from "../../../components/list/ItemList";
import { Screen } from "../../../components/screen/Screen";
import { useTexts } from "../../../i18n";
import { withoutArchived } from "../../../model/lookup";
import type { ScreenProps } from "../../../navigation/routes";
import { useSetting } from "../../../store/hooks";

export function ChannelListScreen({ navigation }: ScreenProps<"Channels">): ReactNode {
  const t = useTexts();
  const channels = withoutArchived(useSetting("channels"));
  return (
    <Screen title={t.channels.title} scrolls={false}>
      <Collection
        isEmpty={channels.length === 0}
        empty={{ icon: "storefront-outline", ...t.channels.empty }}
        add={{
          label: t.channels.add,
          onPress: () => navigation.navigate("ChannelTemplates", {}),
          testID: "channel-new",
        }}
      >
        <ItemList
          data={channels}
          renderItem={({ item }) => (
            <LinkRow
              framed
              label={item.name}
              detail={feeSummary(item, t)}
              onPress={() => navigation.navigate("ChannelForm", { id: item.id, deletable: true })}
              testID="channel-row"
            />
          )}
        />
      </Collection>
    </Screen>
  );
}

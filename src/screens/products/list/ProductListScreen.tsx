import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { catalogueOf, type SortOrder } from "./catalogue";
import { CatalogueList } from "./CatalogueList";
import { ListMenu } from "./ListMenu";
import { SelectionBar } from "./SelectionBar";
import { UndoNotice } from "./UndoNotice";
import { useSelection } from "./useSelection";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Collection } from "../../../components/list/Collection";
import { Screen } from "../../../components/screen/Screen";
import { Caption, Pinned } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { useData, useProductSettings } from "../../../store/hooks";
import { layout } from "../../../theme";

export function ProductListScreen(): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const [order, setOrder] = useState<SortOrder>("newest");
  const entries = catalogueOf(useData("productCalcs"), useProductSettings(), order);
  const isEmpty = entries.length === 0;
  const selection = useSelection();
  const { ids, select, end } = selection;
  if (isEmpty && ids) end();
  const selected = ids && entries.filter((entry) => ids.has(entry.product.id));

  const actions = selected ? (
    <IconButton icon="close" label={t.selection.end} onPress={end} testID="select-end" />
  ) : (
    <ListMenu order={order} onSort={setOrder} onSelect={() => select([])} />
  );
  const count = selected
    ? t.selection.count(selected.length, entries.length)
    : t.counts.productCalcs(entries.length);
  const privacy = (
    <View style={layout.row}>
      <Icon name="lock-closed-outline" size={14} tone="secondaryText" />
      <Caption style={layout.shrink}>{t.products.privacy}</Caption>
    </View>
  );

  return (
    <Screen
      icon="leaf"
      title={t.appName}
      subtitle={isEmpty ? t.tabs.products : count}
      actions={!isEmpty && actions}
      footer={selected && <SelectionBar selected={selected} />}
      scrolls={false}
    >
      <Pinned>
        <UndoNotice />
      </Pinned>
      <Collection
        isEmpty={isEmpty}
        empty={{ icon: "calculator-outline", ...t.products.empty, children: privacy }}
        add={{
          label: t.calculator.newTitle,
          onPress: () => navigation.navigate("Calculator"),
          testID: "product-new",
        }}
        hidesAdd={selected !== null}
      >
        <CatalogueList entries={entries} selection={selection} />
      </Collection>
    </Screen>
  );
}

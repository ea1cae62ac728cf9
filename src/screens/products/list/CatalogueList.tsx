import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { type FlatList, ScrollView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { type Entry, type Filter, FILTERS, groupByFilter, searchEntries } from "./catalogue";
import { ProductRow, SelectableRow } from "./ProductRow";
import type { Selection } from "./useSelection";
import { Choices } from "../../../components/Choices";
import { EmptyState } from "../../../components/EmptyState";
import { SearchField } from "../../../components/form/SearchField";
import { ItemList } from "../../../components/list/ItemList";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { formatQuantity } from "../../../i18n/format";
import { layout, space } from "../../../theme";

/** A list that fits on one screen needs no search or filters. */
const PLAIN_UP_TO = 5;

interface CatalogueListProps {
  entries: Entry[];
  selection: Selection;
}

export function CatalogueList({ entries, selection }: CatalogueListProps): ReactNode {
  const t = useTexts();
  const list = useRef<FlatList<Entry>>(null);
  const [{ query, filter }, setView] = useState({ query: "", filter: "all" as Filter });
  const { ids, select, toggle } = selection;
  const groups = groupByFilter(searchEntries(entries, query));
  const shown = groups[filter];
  const hasTools = entries.length > PLAIN_UP_TO || query !== "" || filter !== "all";
  const filterNames = { ...t.health, ...t.filters };

  function narrow(change: { query?: string; filter?: Filter }): void {
    setView((view) => ({ ...view, ...change }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item }: { item: Entry }): ReactElement {
    return ids ? (
      <SelectableRow entry={item} selected={ids.has(item.product.id)} onToggle={toggle} />
    ) : (
      <ProductRow entry={item} />
    );
  }

  return (
    <GestureHandlerRootView>
      {hasTools && (
        <View style={layout.aboveList}>
          <SearchField
            label={t.products.search}
            value={query}
            onChangeText={(text) => narrow({ query: text })}
          />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.filters}
            contentContainerStyle={styles.inset}
          >
            <Choices
              look="chip"
              label={t.products.filter}
              options={FILTERS}
              labelOf={(option) =>
                `${filterNames[option]} ${formatQuantity(groups[option].length)}`
              }
              value={filter}
              onChange={(option) => narrow({ filter: option })}
              idPrefix="filter"
            />
          </ScrollView>
        </View>
      )}
      {ids && (
        <View style={[layout.spread, styles.inset]}>
          <TextLink
            label={t.selection.all(shown.length)}
            onPress={() => select(shown.map((entry) => entry.product.id))}
            testID="select-all"
          />
          <TextLink label={t.selection.clear} onPress={() => select([])} testID="select-none" />
        </View>
      )}
      {shown.length > 0 ? (
        <ItemList
          ref={list}
          data={shown}
          keyExtractor={(entry) => entry.product.id}
          renderItem={renderRow}
          testID="product-list"
        />
      ) : (
        <EmptyState
          icon="search-outline"
          {...t.products.noResults}
          action={{
            label: t.products.showAll,
            onPress: () => narrow({ query: "", filter: "all" }),
            testID: "show-all",
          }}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});

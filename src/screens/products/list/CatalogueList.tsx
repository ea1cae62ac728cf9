import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { type FlatList, ScrollView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { type Entry, type Filter, FILTERS, groupByFilter, searchEntries } from "./catalogue";
import { ProductRow, SelectableRow } from "./ProductRow";
import type { Selection } from "./useSelection";
import { Choices } from "../../../components/Choices";
import { EmptyState } from "../../../components/EmptyState";
import { SearchField } from "../../../components/form/SearchField";
import { ItemList, ROWS_ON_SCREEN } from "../../../components/list/ItemList";
import { Pinned } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { formatQuantity } from "../../../i18n/format";
import { layout, space } from "../../../theme";

/** A list that fits on one screen needs no search or filters. */
const PLAIN_UP_TO = 5;

const EVERYTHING: { query: string; filter: Filter } = { query: "", filter: "all" };

interface CatalogueListProps {
  entries: Entry[];
  selection: Selection;
}

export function CatalogueList({ entries, selection }: CatalogueListProps): ReactNode {
  const t = useTexts();
  const list = useRef<FlatList<Entry>>(null);
  const [{ query, filter }, setView] = useState(EVERYTHING);
  const { ids, select, toggle } = selection;
  const groups = groupByFilter(searchEntries(entries, query));
  const shown = groups[filter];
  // A keystroke paints the rows in view first. The counts and the rows further down follow.
  const settled = useDeferredValue(groups);
  const rows =
    settled === groups || shown.length < ROWS_ON_SCREEN
      ? shown
      : [...shown.slice(0, ROWS_ON_SCREEN), ...settled[filter].slice(ROWS_ON_SCREEN)];
  const hasTools = entries.length > PLAIN_UP_TO || query !== "" || filter !== "all";
  const filterNames = { ...t.health, ...t.filters };

  function narrow(change: Partial<typeof EVERYTHING>): void {
    setView((view) => ({ ...view, ...change }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // A product that was just saved must not be hidden by an earlier search, or far above.
  const lastCount = useRef(entries.length);
  const onGrown = useEffectEvent(() => narrow(EVERYTHING));
  useEffect(() => {
    if (entries.length > lastCount.current) onGrown();
    lastCount.current = entries.length;
  }, [entries.length]);

  function renderRow({ item }: { item: Entry }): ReactElement {
    return ids ? (
      <SelectableRow entry={item} selected={ids.has(item.product.id)} onToggle={toggle} />
    ) : (
      <ProductRow entry={item} />
    );
  }

  return (
    <GestureHandlerRootView>
      <Pinned>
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
                  `${filterNames[option]} ${formatQuantity(settled[option].length)}`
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
      </Pinned>
      {shown.length > 0 ? (
        <ItemList
          ref={list}
          data={rows}
          // By position, so that a search rewrites the mounted rows instead of replacing them.
          keyExtractor={(_, index) => String(index)}
          renderItem={renderRow}
          testID="product-list"
        />
      ) : (
        <EmptyState
          icon="search-outline"
          {...t.products.noResults}
          action={{
            label: t.products.showAll,
            onPress: () => narrow(EVERYTHING),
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

import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { SearchField } from "../../../components/form/SearchField";
import { LinkRow } from "../../../components/LinkRow";
import { Collection } from "../../../components/list/Collection";
import { ItemList } from "../../../components/list/ItemList";
import { Screen } from "../../../components/screen/Screen";
import { useTexts } from "../../../i18n";
import { foldText, sortByName, wordMatcher } from "../../../i18n/search";
import { withoutArchived } from "../../../model/lookup";
import type { Material } from "../../../model/types";
import { reply } from "../../../navigation/reply";
import type { ScreenProps } from "../../../navigation/routes";
import { useSetting } from "../../../store/hooks";
import { layout } from "../../../theme";

function useSearchableMaterials(): { material: Material; searchText: string }[] {
  const offered = withoutArchived(useSetting("materials"));
  return sortByName(offered, (material) => material.name).map((material) => ({
    material,
    searchText: foldText(material.name),
  }));
}

interface MaterialBrowserProps {
  title: string;
  onOpen: (material: Material) => void;
  /** Gets what was searched for, as the new material's name. */
  onNew: (name: string) => void;
}

function MaterialBrowser({ title, onOpen, onNew }: MaterialBrowserProps): ReactNode {
  const t = useTexts();
  const [query, setQuery] = useState("");
  const all = useSearchableMaterials();
  const matches = wordMatcher(query);
  const found = all.filter(({ searchText }) => matches(searchText)).map(({ material }) => material);
  const add = {
    label: t.materials.newTitle,
    onPress: () => onNew(query.trim()),
    testID: "material-new",
  };

  return (
    <Screen title={title} scrolls={false}>
      <Collection
        isEmpty={all.length === 0}
        empty={{ icon: "basket-outline", ...t.materials.empty }}
        add={add}
        hidesAdd={found.length === 0}
      >
        <>
          <View style={layout.aboveList}>
            <SearchField label={t.materials.search} value={query} onChangeText={setQuery} />
          </View>
          {found.length === 0 ? (
            <EmptyState
              icon="search-outline"
              {...t.materials.noResults}
              action={{ ...add, icon: "add" }}
            />
          ) : (
            <ItemList
              data={found}
              renderItem={({ item }) => (
                <LinkRow
                  framed
                  label={item.name}
                  detail={t.materials.pack(item)}
                  onPress={() => onOpen(item)}
                  testID="material-row"
                />
              )}
            />
          )}
        </>
      </Collection>
    </Screen>
  );
}

export function MaterialListScreen({ navigation }: ScreenProps<"Materials">): ReactNode {
  return (
    <MaterialBrowser
      title={useTexts().materials.title}
      onOpen={({ id }) => navigation.navigate("MaterialForm", { id, deletable: true })}
      onNew={(name) => navigation.navigate("MaterialForm", { name })}
    />
  );
}

export function MaterialPickerScreen({
  route,
  navigation,
}: ScreenProps<"MaterialPicker">): ReactNode {
  const { replyTo } = route.params;

  function pick(material: Material): void {
    if (!navigation.isFocused()) return;
    reply(replyTo, material);
    navigation.goBack();
  }

  return (
    <MaterialBrowser
      title={useTexts().materials.add}
      onOpen={pick}
      onNew={(name) => navigation.replace("MaterialForm", { name, replyTo })}
    />
  );
}

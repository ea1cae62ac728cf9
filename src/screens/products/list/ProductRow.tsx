import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Entry } from "./catalogue";
import { Icon } from "../../../components/Icon";
import { useRowStyles } from "../../../components/LinkRow";
import { DeletableRow } from "../../../components/list/DeletableRow";
import { PriceSummary } from "../../../components/result/PriceSummary";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { deleteProduct } from "../../../store/edits/products";
import { layout } from "../../../theme";
import { useDeletion } from "../../common/useDeletion";

interface ProductRowProps {
  entry: Entry;
}

function Summary({ entry }: ProductRowProps): ReactNode {
  const t = useTexts();
  const { product, current, behind, channelName } = entry;
  const note = behind !== undefined && (
    <Text variant="strongCaption" tone="accent">
      {t.products.now(behind)}
    </Text>
  );
  return (
    <PriceSummary
      name={product.name}
      detail={channelName ?? t.channels.ownFees}
      result={current}
      note={note}
    />
  );
}

export function ProductRow({ entry }: ProductRowProps): ReactNode {
  const navigation = useNavigation();
  const askToDelete = useDeletion();
  const { id, name } = entry.product;
  return (
    <DeletableRow
      onPress={() => navigation.navigate("Calculator", { id })}
      onDelete={() => askToDelete({ name, edit: deleteProduct(id) })}
      testID="product-row"
    >
      <Summary entry={entry} />
    </DeletableRow>
  );
}

interface SelectableRowProps extends ProductRowProps {
  selected: boolean;
  onToggle: (id: string) => void;
}

export function SelectableRow({ entry, selected, onToggle }: SelectableRowProps): ReactNode {
  const styles = useRowStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={selected}
      onPress={() => onToggle(entry.product.id)}
      style={[styles.frame, layout.row, selected && styles.selected]}
      testID="product-row"
    >
      <Icon
        name={selected ? "checkbox" : "square-outline"}
        size={24}
        tone={selected ? "accent" : "secondaryText"}
      />
      <Summary entry={entry} />
    </Tappable>
  );
}

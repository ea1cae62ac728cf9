import { type ReactNode, useState } from "react";

import { SORT_ORDERS, type SortOrder } from "./catalogue";
import { Button } from "../../../components/Button";
import { Divider } from "../../../components/Card";
import { Choices } from "../../../components/Choices";
import { DialogFrame } from "../../../components/dialog/DialogFrame";
import { IconButton } from "../../../components/IconButton";
import { LinkRow } from "../../../components/LinkRow";
import { useTexts } from "../../../i18n";

interface ListMenuProps {
  order: SortOrder;
  onSort: (order: SortOrder) => void;
  onSelect: () => void;
}

export function ListMenu({ order, onSort, onSelect }: ListMenuProps): ReactNode {
  const t = useTexts();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function sort(next: SortOrder): void {
    close();
    onSort(next);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t.products.menu}
        onPress={() => setOpen(true)}
        testID="list-menu"
      />
      {open && (
        <DialogFrame label={t.products.menu} onClose={close}>
          <LinkRow
            icon="checkbox-outline"
            label={t.selection.start}
            detail={t.selection.purpose}
            onPress={onSelect}
            testID="select"
          />
          <Divider />
          <Choices
            look="chip"
            label={t.products.sortBy}
            showLabel
            options={SORT_ORDERS}
            labelOf={(option) => t.sortOrders[option]}
            value={order}
            onChange={sort}
            idPrefix="sort"
          />
          <Button kind="secondary" label={t.common.dismiss} onPress={close} testID="cancel" />
        </DialogFrame>
      )}
    </>
  );
}

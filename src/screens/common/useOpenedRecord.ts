import { useState } from "react";

import { useTexts } from "../../i18n";
import { findById } from "../../model/lookup";
import { nameWithSuffix, newId } from "../../model/records";
import type { AppData } from "../../model/types";
import type { RecordParams } from "../../navigation/routes";
import { useAppStore } from "../../store/hooks";

export interface OpenedRecord<Item> {
  /** Fixed when the form opens, so that saving twice makes one record. */
  id: string;
  /** What the form starts from: the record, or a copy of it. */
  source: Item | undefined;
  isSaved: boolean;
}

export function useOpenedRecord<Item extends { id: string; name: string }>(
  params: RecordParams,
  listIn: (data: AppData) => readonly Item[],
): OpenedRecord<Item> {
  const t = useTexts();
  const store = useAppStore();
  const [opened] = useState((): OpenedRecord<Item> => {
    const found = findById(listIn(store.getState().data), params?.id);
    if (found && !params?.asCopy) return { id: found.id, source: found, isSaved: true };
    const id = newId();
    return {
      id,
      source: found && { ...found, id, name: nameWithSuffix(found.name, t.common.copySuffix) },
      isSaved: false,
    };
  });
  return opened;
}

import { useTexts } from "../../i18n";
import { countUsingChannel, countUsingMaterial } from "../../model/usage";
import { retire } from "../../store/edits/settings";
import { useAppStore } from "../../store/hooks";
import { useDeletion } from "../common/useDeletion";

const COUNT_USERS = { channels: countUsingChannel, materials: countUsingMaterial };

/** Deletes a channel or a material after asking, or archives it if a product may still need it. */
export function useRetirement(
  list: keyof typeof COUNT_USERS,
): (item: { id: string; name: string }, onDeleted: () => void) => void {
  const t = useTexts();
  const store = useAppStore();
  const askToDelete = useDeletion();
  return ({ id, name }, onDeleted) => {
    const { data, status, bulkHistory } = store.getState();
    const users = COUNT_USERS[list](data.productCalcs, id);
    // Products that could not be read, or that Undo can bring back, may use it too.
    const mayBeUsed = users > 0 || status.readFailed || bulkHistory.length > 0;
    askToDelete({
      name,
      warning: users > 0 ? t[list].deleteWarning(users) : undefined,
      edit: retire(list, id, mayBeUsed ? "archive" : "remove"),
      onDeleted,
    });
  };
}

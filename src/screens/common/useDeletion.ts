import { useConfirm } from "../../components/dialog/ConfirmDialog";
import { useTexts } from "../../i18n";
import type { Edit } from "../../store/edits/edit";
import { useActions } from "../../store/hooks";

interface Deletion {
  name: string;
  edit: Edit;
  /** What else the deletion affects. */
  warning?: string;
  onDeleted?: () => void;
}

/** Asks, and then deletes a record. */
export function useDeletion(): (deletion: Deletion) => void {
  const t = useTexts();
  const confirm = useConfirm();
  const { commit } = useActions();
  return ({ name, edit, warning, onDeleted }) =>
    confirm({
      title: t.deletion.title(name),
      text: warning ?? t.deletion.text,
      onConfirm: () => commit(edit) && onDeleted?.(),
    });
}

import type { Texts } from "../../../i18n";
import { countOf, LIST_NAMES } from "../../../model/records";
import type { AppData } from "../../../model/types";

/** Such as "24 products, 3 collaborators and the settings". */
export function describeContents(data: AppData, t: Texts): string {
  const counts = LIST_NAMES.flatMap((name) => {
    const count = countOf(data, name);
    return count > 0 ? t.counts[name](count) : [];
  });
  return t.backup.contents(counts);
}
